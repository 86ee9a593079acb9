import type { ComponentProps } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useColours } from '../theme';

/** Anything that can be tapped. It takes one child, and shows the press. */
export function Touchable(props: ComponentProps<typeof TouchableRipple>) {
  const { pressed } = useColours();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      {...props}
    />
  );
}
