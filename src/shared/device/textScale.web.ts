import type { TypeSize } from './textScale';

const DEFAULT_ROOT_PX = 16;

// react-native-web sets text in pixels, which the browser's font size setting does not touch.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX;

export function useTextScale(): number {
  return scale;
}

export function typeStyle<Style extends TypeSize>(style: Style, maxScale = Infinity): Style {
  const factor = Math.min(scale, maxScale);
  return { ...style, fontSize: style.fontSize * factor, lineHeight: style.lineHeight * factor };
}
