import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TARGET, useColours, type Colours } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'secondary' | 'danger' | 'plain';

interface Props {
  label: string;
  onPress(): void;
  kind?: Kind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** The larger target for use while driving. */
  large?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function paint(kind: Kind, { accent, onAccent, panel, tones }: Colours) {
  const paints = {
    primary: { fill: accent, edge: accent, ink: onAccent },
    secondary: { fill: panel, edge: accent, ink: accent },
    danger: { fill: tones.blocked.fill, edge: tones.blocked.fill, ink: tones.blocked.onFill },
    plain: { fill: 'transparent', edge: 'transparent', ink: accent },
  };
  return paints[kind];
}

// Paper's Button cuts its label to one line, which loses words at large text sizes.
export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  disabled,
  large,
  style,
  ...rest
}: Props) {
  const colours = useColours();
  const { fill, edge, ink } = disabled
    ? { fill: colours.raised, edge: colours.raised, ink: colours.muted }
    : paint(kind, colours);
  const minHeight = large ? TARGET.driving : TARGET.normal;
  return (
    <Touchable
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: fill, borderColor: edge, minHeight }, style]}
      {...rest}
    >
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          icon && <Icon name={icon} size={22} colour={ink} />
        )}
        <Text variant={large ? 'heading' : 'strong'} colour={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.xl + SPACE.xs, borderWidth: 1.5, justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
