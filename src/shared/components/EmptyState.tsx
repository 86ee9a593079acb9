import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useColours } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={SPACE.xxl} colour={useColours().accent} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {detail ? (
        <Text muted style={styles.centred}>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.md,
  },
  centred: { textAlign: 'center' },
});
