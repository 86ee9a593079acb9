import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, TARGET, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { floatingPanel } from './Panel';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** An outlined disc, for use over the map. */
  floating?: boolean;
  large?: boolean;
  colour?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, floating, large, colour, style }: Props) {
  const styles = useStyles();
  const size = large ? TARGET.driving : TARGET.normal;
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[floating && styles.floating, styles.disc, { width: size, height: size }, style]}
    >
      <Icon name={icon} size={size / 2} colour={colour} />
    </Touchable>
  );
}

const useStyles = themedStyles(colours => ({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  floating: floatingPanel(colours),
}));
