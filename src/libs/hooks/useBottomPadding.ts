import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/layout';

/** Clears the home indicator or navigation bar, and keeps a margin on phones that have neither. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
}
