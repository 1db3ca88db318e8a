import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** For a screen under a native header. Edge-to-edge Android does not resize the window either. */
export function KeyboardAvoidingScreen({ children }: { children: ReactNode }): ReactElement {
  // The keyboard covers the bottom inset, for which the content is already padded.
  const verticalOffset = useHeaderHeight() - useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={verticalOffset}
      style={styles.screen}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
