import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useSettingAtLaunch } from 'react-native-reanimated';

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(useSettingAtLaunch());
  useEffect(() => {
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listener?.remove();
  }, []);
  return reduced;
}
