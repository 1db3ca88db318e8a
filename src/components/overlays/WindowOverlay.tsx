import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type WindowOverlayProps = { onBackPress(): void; children: ReactNode };

/** Covers the screens and any open sheet, which keep their state underneath. */
export function WindowOverlay({ onBackPress, children }: WindowOverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  // iOS cannot present a Modal while another one is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onBackPress}>
      {children}
    </Modal>
  );
}
