import type { Status } from '@truck-nav/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColours, type ToneName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const STATUS_ICONS: Record<Status, IconName> = {
  blocked: 'close-octagon',
  tight: 'alert',
  clear: 'check-circle',
  unknown: 'help-rhombus',
};

export function Tag({
  text,
  tone,
  icon,
  solid,
}: {
  text: string;
  tone: ToneName;
  icon: IconName;
  solid?: boolean;
}) {
  const paint = useColours().tones[tone];
  const ink = solid ? paint.onFill : paint.text;
  return (
    <View style={[styles.tag, { backgroundColor: solid ? paint.fill : paint.tint }]}>
      <Icon name={icon} size={16} colour={ink} />
      <Text variant="label" colour={ink} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** With a count it reads "3 tight" in place of "Tight". */
export function StatusBadge({
  status,
  count,
  solid,
}: {
  status: Status;
  count?: number;
  solid?: boolean;
}) {
  const { t } = useTranslation();
  const text =
    count === undefined
      ? t(`common.status.${status}`)
      : t(`common.statusCount.${status}`, { total: count });
  return <Tag text={text} tone={status} icon={STATUS_ICONS[status]} solid={solid} />;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.md + 2,
  },
  text: { flexShrink: 1 },
});
