import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AltitudeField } from './AltitudeField';
import { BoilingPointChart } from './BoilingPointChart';
import { DiscardConfirmation } from './DiscardConfirmation';
import { LocationBanner } from './LocationBanner';
import { useAltitudeForm } from './useAltitudeForm';
import { useAltitudeLocation } from './useAltitudeLocation';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { KeyboardAvoidingScreen } from '../../ui/KeyboardAvoidingScreen';
import { LinkRow } from '../../ui/LinkRow';
import { ListSection } from '../../ui/ListSection';
import { ScrollScreen } from '../../ui/ScrollScreen';

export function AltitudeScreen({ navigation, route }: ScreenProps<'Altitude'>): ReactElement {
  const { shouldLocate = false, city } = route.params ?? {};
  const { t } = useTranslation();
  const form = useAltitudeForm();
  const { location, startLocating, discardLocation } = useAltitudeLocation(shouldLocate, (fix) =>
    form.setDraft({ ...fix, source: 'gps' }),
  );

  const [appliedCity, setAppliedCity] = useState(city);
  if (city && city !== appliedCity) {
    setAppliedCity(city);
    form.setDraft({ altitudeM: city.elevationM, source: 'manual', accuracyM: null });
  }

  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  function changeText(text: string): void {
    discardLocation();
    form.setDraft(text);
  }

  function openCitySearch(): void {
    discardLocation();
    navigation.navigate('CitySearch');
  }

  const altitudeM = form.input.error ? null : form.input.altitudeM;
  return (
    <KeyboardAvoidingScreen>
      <ScrollScreen footer={<Button label={t('altitude.save')} onPress={form.saveAltitude} />}>
        <LocationBanner location={location} onRetry={startLocating} />
        <AltitudeField
          form={form}
          autoFocus={!shouldLocate && form.text === ''}
          onChangeText={changeText}
        />
        <ListSection>
          <LinkRow
            icon={Search}
            label={t('city.title')}
            value={city?.elevationM === altitudeM ? city.name : undefined}
            onPress={openCitySearch}
          />
          <LinkRow
            icon={LocateFixed}
            label={t('altitude.useLocation')}
            isLoading={location.status === 'locating'}
            onPress={startLocating}
          />
        </ListSection>
        <BoilingPointChart altitudeM={altitudeM} unit={form.input.unit} />
      </ScrollScreen>
      <DiscardConfirmation hasUnsavedInput={form.hasUnsavedInput} />
    </KeyboardAvoidingScreen>
  );
}
