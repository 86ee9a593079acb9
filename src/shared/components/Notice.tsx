import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TARGET, useColours, type ToneName } from '../theme';
import { Icon, type IconName } from './Icon';
import { STATUS_ICONS } from './StatusBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  detail?: string;
  tone?: ToneName;
  icon?: IconName;
  /** Fills it with the tone's full colour, for what must not be missed. */
  solid?: boolean;
  /** Makes the whole notice a button. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ text, detail, tone = 'info', icon, solid, onPress, style }: Props) {
  const paint = useColours().tones[tone];
  const ink = solid ? paint.onFill : paint.text;
  const box = [styles.notice, { backgroundColor: solid ? paint.fill : paint.tint }, style];
  const content = (
    <View role={tone === 'blocked' ? 'alert' : 'status'} aria-live="polite" style={styles.row}>
      <Icon
        name={icon ?? (tone === 'info' ? 'information' : STATUS_ICONS[tone])}
        size={20}
        colour={ink}
      />
      <View style={styles.words}>
        <Text variant="label" colour={ink}>
          {text}
        </Text>
        {detail ? (
          <Text variant="caption" colour={ink}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" size={20} colour={ink} />}
    </View>
  );
  if (!onPress) return <View style={box}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={detail ? `${text}. ${detail}` : text}
      onPress={onPress}
      style={[box, styles.target]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.md, justifyContent: 'center' },
  target: { minHeight: TARGET.normal },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
});
