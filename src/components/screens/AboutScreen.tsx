import Egg from 'lucide-react-native/icons/egg';
import MapPin from 'lucide-react-native/icons/map-pin';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../libs/theme/layout';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';

const TOPICS = [
  { name: 'altitude', icon: MountainSnow },
  { name: 'cookTime', icon: Egg },
  { name: 'ratings', icon: SlidersHorizontal },
  { name: 'privacy', icon: ShieldCheck },
  { name: 'credits', icon: MapPin },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} style={styles.card}>
          <View style={styles.header}>
            <Icon icon={icon} size={22} color="accent" />
            <Text variant="heading" role="heading" style={styles.title}>
              {t(`about.${name}.title`)}
            </Text>
          </View>
          <Text color="textSecondary">{t(`about.${name}.text`)}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
