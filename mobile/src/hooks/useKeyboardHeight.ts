import { useKeyboardState } from 'react-native-keyboard-controller';

/** The height that the keyboard covers at the bottom of the window, or 0 while it is closed. */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
