import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProBenefits } from './ProBenefits';
import { PurchaseActions } from './PurchaseActions';
import { useDisplayPrice } from './useDisplayPrice';
import { useAnnouncement } from '../../../libs/hooks/useAnnouncement';
import { usePurchase } from '../../../libs/hooks/usePurchase';
import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { useSeason } from '../../../libs/hooks/useSeason';
import { SCREEN_MARGIN, SPACING } from '../../../libs/theme/layout';
import { DONENESS_PRESETS_C } from '../../../utils/doneness';
import { EggCrossSection } from '../../illustrations/EggCrossSection';
import { MountainScene } from '../../illustrations/MountainScene';
import { Sky } from '../../illustrations/Sky';
import { closeScreen } from '../../navigation/routes';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { FittedSquare } from '../../ui/FittedSquare';
import { IconButton } from '../../ui/IconButton';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Text } from '../../ui/Text';

export function UpsellScreen({ navigation }: ScreenProps<'Upsell'>): ReactElement {
  const { t } = useTranslation();
  const season = useSeason();
  const { isShort, isNarrow } = useScreenSize();
  const purchase = usePurchase();
  const price = useDisplayPrice();
  const insets = useSafeAreaInsets();
  // An iOS modal sheet starts below the status bar.
  const top = SPACING.sm + (Platform.OS === 'ios' ? 0 : insets.top);
  useAnnouncement(purchase.isProPurchased ? t('pro.unlockedTitle') : null);

  function closeUpsell(): void {
    closeScreen(navigation);
  }

  function formatSubtitle(): string {
    if (purchase.isProPurchased) {
      const { outcome } = purchase;
      return t(
        outcome === 'restored' || outcome === 'alreadyOwned'
          ? `purchase.${outcome}`
          : 'purchase.purchased',
      );
    }
    return price.text === null ? t('pro.payOnce') : t('pro.payPriceOnce', { price: price.text });
  }

  return (
    <>
      <ScrollScreen
        contentStyle={styles.content}
        footer={
          purchase.isProPurchased ? (
            <Button label={t('common.continue')} onPress={closeUpsell} />
          ) : (
            <PurchaseActions purchase={purchase} price={price} onTrialStart={closeUpsell} />
          )
        }
      >
        <View style={[styles.scene, { paddingTop: top + (isShort ? 0 : SPACING.xl) }]}>
          <Sky season={season} />
          <MountainScene season={season} />
          <FittedSquare align="flex-end" minSize={72} maxSize={isNarrow ? 132 : 160}>
            {(size) => (
              <View style={styles.eggs}>
                <EggCrossSection height={size * 0.72} yolkTempC={DONENESS_PRESETS_C.runny} />
                <EggCrossSection height={size} yolkTempC={DONENESS_PRESETS_C.jammy} />
                <EggCrossSection height={size * 0.72} yolkTempC={DONENESS_PRESETS_C.firm} />
              </View>
            )}
          </FittedSquare>
        </View>
        <View style={styles.titles}>
          <Text variant={isShort ? 'title' : 'headline'} role="heading" align="center">
            {t(purchase.isProPurchased ? 'pro.unlockedTitle' : 'pro.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {formatSubtitle()}
          </Text>
        </View>
        <ProBenefits />
      </ScrollScreen>
      <View style={[styles.closeButton, { top }]}>
        <IconButton icon={X} label={t('common.close')} onPress={closeUpsell} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  scene: { flexGrow: 1, maxHeight: 380 },
  eggs: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  titles: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  closeButton: { position: 'absolute', left: SPACING.sm },
});
