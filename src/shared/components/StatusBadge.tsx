import type { Status } from '@truck-nav/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColours } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const STATUS_ICONS: Record<Status, IconName> = {
  blocked: 'close-octagon',
  tight: 'alert',
  clear: 'check-circle',
  unknown: 'help-rhombus',
};

interface Props {
  status: Status;
  /** Reads "3 tight" in place of "Tight". */
  count?: number;
  solid?: boolean;
}

export function StatusBadge({ status, count, solid }: Props) {
  const { t } = useTranslation();
  const tone = useColours().tones[status];
  const ink = solid ? tone.onFill : tone.text;
  return (
    <View style={[styles.badge, { backgroundColor: solid ? tone.fill : tone.tint }]}>
      <Icon name={STATUS_ICONS[status]} size={16} colour={ink} />
      <Text variant="label" colour={ink}>
        {count === undefined
          ? t(`common.status.${status}`)
          : t(`common.statusCount.${status}`, { total: count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
