import { Text as NativeText, type TextProps } from 'react-native';
import { typeStyle } from '../device/textScale';
import { TYPE, useColours, type TypeVariant } from '../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  colour?: string;
  muted?: boolean;
  /** Caps the system's scaling, for type that is already large or that sits in a fixed bar. */
  maxScale?: number;
}

export function Text({ variant = 'body', colour, muted, maxScale, style, ...rest }: Props) {
  const colours = useColours();
  const color = colour ?? (muted ? colours.muted : colours.text);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[typeStyle(TYPE[variant], maxScale), { color }, style]}
      {...rest}
    />
  );
}
