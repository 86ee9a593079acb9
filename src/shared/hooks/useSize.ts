import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, and the `onLayout` that keeps it up to date. A hidden screen keeps its last size. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    setSize(old =>
      width === 0 || (old.width === width && old.height === height) ? old : { width, height },
    );
  }, []);
  return [size, onLayout] as const;
}
