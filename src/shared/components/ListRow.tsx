import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET, useColours } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, detail, icon, trailing, onPress }: Props) {
  const { accent } = useColours();
  const content = (
    <View style={styles.row}>
      {icon && <Icon name={icon} colour={accent} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="caption" muted>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.target}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.driving,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
});
