import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CityRow } from './CityRow';
import { useCityIndex } from './useCityIndex';
import { useBottomPadding } from '../../../libs/hooks/useBottomPadding';
import { SCREEN_MARGIN, SPACING } from '../../../libs/theme/layout';
import type { City } from '../../../types/city';
import { searchCities } from '../../../utils/searchCities';
import { closeScreen } from '../../navigation/routes';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { KeyboardAvoidingScreen } from '../../ui/KeyboardAvoidingScreen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

export function CitySearchScreen({ navigation }: ScreenProps<'CitySearch'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const cityIndex = useCityIndex();
  const [query, setQuery] = useState('');
  const cities = useMemo(
    () => (typeof cityIndex === 'string' ? [] : searchCities(cityIndex, query)),
    [cityIndex, query],
  );
  const selectCity = useCallback(
    (city: City) => navigation.popTo('Altitude', { city }),
    [navigation],
  );

  const hasLoadFailed = cityIndex === 'failed';
  const isAwaitingInput = cityIndex === 'loading' || query.trim() === '';
  const emptyMessage =
    isAwaitingInput && !hasLoadFailed ? (
      <Text color="textSecondary" align="center" style={styles.message}>
        {t('city.hint')}
      </Text>
    ) : (
      <View style={styles.message}>
        <Text variant="heading" role="heading" align="center">
          {t(hasLoadFailed ? 'city.loadFailedTitle' : 'city.noMatchTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t(hasLoadFailed ? 'city.loadFailedMessage' : 'city.noMatchMessage')}
        </Text>
        <Button
          variant="tonal"
          size="small"
          label={t('city.enterManually')}
          onPress={() => closeScreen(navigation)}
        />
      </View>
    );

  return (
    <KeyboardAvoidingScreen>
      <View style={styles.field}>
        <TextField
          label={t('city.fieldLabel')}
          placeholder={t('city.placeholder')}
          value={query}
          onChangeText={setQuery}
          enterKeyHint="search"
          submitBehavior="blurAndSubmit"
          autoCorrect={false}
          autoFocus
        />
      </View>
      <FlatList
        data={cities}
        // Keying by position updates the rows in place at each keystroke.
        keyExtractor={(_city, index) => String(index)}
        renderItem={({ item }) => <CityRow city={item} onSelect={selectCity} />}
        ListEmptyComponent={emptyMessage}
        ListFooterComponent={
          <Text variant="caption" color="textSecondary" align="center" style={styles.credit}>
            {t('city.credit')}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  list: { paddingHorizontal: SCREEN_MARGIN },
  message: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  credit: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.xxl },
});
