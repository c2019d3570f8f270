import { KeyboardAvoidingView } from 'react-native';

/**
 * Fills its parent and shrinks for the keyboard, which on Android 15 resizes no window itself.
 * `top` is how far below the top of the window it starts.
 */
export function KeyboardSpace({ top = 0, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
