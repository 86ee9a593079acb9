import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../theme';

/** One line of chips that scrolls from edge to edge of a padded parent. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.md },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
