import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CityRow } from './CityRow';
import { useBottomPadding } from '../../../libs/hooks/useBottomPadding';
import { loadCityIndex } from '../../../libs/loadCityIndex';
import { selectLocale } from '../../../libs/store/slices/deviceSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { SCREEN_MARGIN, SPACING } from '../../../libs/theme/layout';
import type { City } from '../../../types/city';
import type { Language } from '../../../types/device';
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
  // Null in the first render, so that the screen opens before the index is built.
  const language = useDeferredValue<Language | null>(useAppSelector(selectLocale).language, null);
  const cityIndex = useMemo(() => (language ? loadCityIndex(language) : []), [language]);
  const [query, setQuery] = useState('');
  const cities = useMemo(() => searchCities(cityIndex, query), [cityIndex, query]);
  const selectCity = useCallback(
    (city: City) => navigation.popTo('Altitude', { city }),
    [navigation],
  );

  const emptyMessage =
    query.trim() === '' ? (
      <Text color="textSecondary" align="center" style={styles.message}>
        {t('city.hint')}
      </Text>
    ) : (
      <View style={styles.message}>
        <Text variant="heading" role="heading" align="center">
          {t('city.noMatchTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('city.noMatchMessage')}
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
  credit: { paddingTop: SPACING.lg },
});
