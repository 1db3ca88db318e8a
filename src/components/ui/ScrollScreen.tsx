import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { FooterProps } from './Footer';
import { Footer, FOOTER_FADE_HEIGHT } from './Footer';
import { useBottomPadding } from '../../libs/hooks/useBottomPadding';
import { SCREEN_MARGIN, SPACING } from '../../libs/theme/layout';

type ScrollScreenProps = {
  /** Stays at thumb height while the content scrolls. */
  footer?: ReactNode;
  footerEdge?: FooterProps['edge'];
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function ScrollScreen({
  footer,
  footerEdge,
  scrollRef,
  contentStyle,
  children,
}: ScrollScreenProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const paddingBottom = footer ? FOOTER_FADE_HEIGHT : bottomPadding;
  return (
    <View style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </ScrollView>
      {footer && <Footer edge={footerEdge}>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
});
