import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAd } from './useAd';
import { useServices } from '../../../libs/RuntimeContext';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../../libs/theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../../libs/theme/typography';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Keeps its space while loading, so that an ad never appears where Start was. */
export function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { systemUi } = useServices();
  const ad = useAd();

  if (ad === null) return null;
  if (ad === 'loading') return <View testID="adSlot" style={styles.slot} />;

  const isSponsor = ad.kind === 'sponsor';
  return (
    <Touchable
      testID="adSlot"
      role="link"
      onPress={() => (isSponsor ? systemUi.openUrl(ad.url) : navigation.navigate('Upsell'))}
      style={[styles.slot, styles.banner]}
    >
      <Text
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.tag}
      >
        {t('ad.label')}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.message}
      >
        <Text variant="captionStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {isSponsor ? ad.title : t('ad.proTitle')}
        </Text>{' '}
        {isSponsor ? ad.text : t('pro.title')}
      </Text>
      <Icon icon={isSponsor ? ExternalLink : ChevronRight} size={16} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  slot: { height: 48 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  tag: {
    fontSize: 11,
    paddingHorizontal: 5,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  message: { flex: 1 },
}));
