import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../../libs/hooks/useBottomPadding';
import { SCREEN_MARGIN, SPACING } from '../../libs/theme/layout';
import { useTheme } from '../../libs/theme/ThemeContext';
import { VerticalGradient } from '../illustrations/VerticalGradient';

/** The scroll view above a footer needs this much bottom padding. */
export const FOOTER_FADE_HEIGHT = SPACING.md;

export type FooterProps = {
  /** `fade` blends scrolling content into the theme's background. */
  edge?: 'fade' | 'clip';
  children: ReactNode;
};

/** Holds a screen's main actions at thumb height. */
export function Footer({ edge = 'fade', children }: FooterProps): ReactElement {
  const { background } = useTheme().colors;
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {edge === 'fade' && (
        <View style={styles.fade}>
          <VerticalGradient topColor={background} topOpacity={0} bottomColor={background} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: 2 },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -FOOTER_FADE_HEIGHT,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
