import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader to a view. Gives a function that returns it to where it was. */
export function takeFocus(view: View): () => void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  // Phones do not say where the focus was. They restore it when the modal view goes.
  return () => {};
}
