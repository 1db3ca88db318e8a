import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBottomPadding } from '../../libs/hooks/useBottomPadding';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../libs/theme/layout';

type SheetProps = {
  title: string;
  /** Stops a stray tap outside the sheet from discarding typed text. */
  hasUnsavedInput?: boolean;
  onShow?: () => void;
  onClose(): void;
  children: ReactNode;
};

/** A modal panel at thumb height that stays above the keyboard. Visible while mounted. */
export function Sheet({
  title,
  hasUnsavedInput = false,
  onShow,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + SPACING.sm;
  const marginBottom = useBottomPadding();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={hasUnsavedInput}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onClose} style={[styles.panel, { marginTop, marginBottom }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t('common.close')}
                color="textSecondary"
                onPress={onClose}
              />
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    marginHorizontal: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.card + SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
}));
