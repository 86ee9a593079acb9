import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../theme';

interface Props extends ViewProps {
  gap?: number;
  rowGap?: number;
  top?: boolean;
}

/** A row that continues on the next line when large text makes it too long. */
export function Wrap({ gap = SPACE.sm, rowGap = gap, top, style, ...rest }: Props) {
  return (
    <View style={[styles.wrap, top && styles.top, { columnGap: gap, rowGap }, style]} {...rest} />
  );
}

/** Things side by side on one line. */
export function Row({ gap = SPACE.sm, top, style, ...rest }: Props) {
  return <View style={[styles.row, top && styles.top, { gap }, style]} {...rest} />;
}

/** Takes the rest of a row. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1, minWidth: 0 },
});
