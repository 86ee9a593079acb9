import { View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, themedStyles, type Colours } from '../theme';

export function floatingPanel({ panel, outline }: Colours): ViewStyle {
  return {
    backgroundColor: panel,
    borderColor: outline,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    boxShadow: '0 2px 8px rgba(4, 10, 30, 0.22)',
  };
}

/** Floats over the map. */
export function Panel({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().panel, style]} {...rest} />;
}

/** Groups content on a screen's ground. */
export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles(colours => ({
  panel: floatingPanel(colours),
  card: {
    backgroundColor: colours.panel,
    borderColor: colours.divider,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    padding: SPACE.md,
    gap: SPACE.sm,
  },
}));
