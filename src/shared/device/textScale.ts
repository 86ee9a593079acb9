import { useWindowDimensions } from 'react-native';

export interface TypeSize {
  fontSize: number;
  lineHeight: number;
}

/** The driver's text size, where 1 is normal. Use it to choose a layout. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone scales text by itself, so sizes pass through. */
export function typeStyle<Style extends TypeSize>(style: Style, _maxScale?: number): Style {
  return style;
}
