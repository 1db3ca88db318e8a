import { AccessibilityInfo } from 'react-native';
import type { HostInstance } from 'react-native';

export function focusScreenReader(element: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}
