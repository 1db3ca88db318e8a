import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteParams } from './routes';
import { TEXT_PRESETS } from '../../libs/theme/typography';
import { AboutScreen } from '../screens/AboutScreen';
import { ActiveCookScreen } from '../screens/ActiveCook/ActiveCookScreen';
import { AlarmSoundScreen } from '../screens/AlarmSoundScreen';
import { AlarmTestScreen } from '../screens/AlarmTest/AlarmTestScreen';
import { AltitudeScreen } from '../screens/Altitude/AltitudeScreen';
import { CitySearchScreen } from '../screens/CitySearch/CitySearchScreen';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { SeasonalLookScreen } from '../screens/SeasonalLookScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { UpsellScreen } from '../screens/Upsell/UpsellScreen';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerBackButtonMenuEnabled: false,
  headerTitleStyle: {
    fontFamily: TEXT_PRESETS.heading.style.fontFamily,
    fontSize: TEXT_PRESETS.heading.style.fontSize,
  },
};

export const ScreenStack = memo(function ScreenStack(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('common.appName'), headerShown: false }}
      />
      <Stack.Screen
        name="Altitude"
        component={AltitudeScreen}
        options={{ title: t('altitude.title') }}
      />
      <Stack.Screen
        name="CitySearch"
        component={CitySearchScreen}
        options={{ title: t('city.title') }}
      />
      <Stack.Screen
        name="ActiveCook"
        component={ActiveCookScreen}
        options={{ title: t('cook.title') }}
      />
      <Stack.Screen
        name="History"
        component={HistoryScreen}
        options={{ title: t('history.title') }}
      />
      <Stack.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={{ title: t('favourites.title') }}
      />
      <Stack.Screen
        name="Upsell"
        component={UpsellScreen}
        options={{ title: t('pro.title'), presentation: 'modal', headerShown: false }}
      />
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('settings.title') }}
      />
      <Stack.Screen
        name="AlarmSound"
        component={AlarmSoundScreen}
        options={{ title: t('settings.sound') }}
      />
      <Stack.Screen
        name="AlarmTest"
        component={AlarmTestScreen}
        options={{ title: t('alarmTest.title') }}
      />
      <Stack.Screen
        name="SeasonalLook"
        component={SeasonalLookScreen}
        options={{ title: t('settings.seasonalLook') }}
      />
      <Stack.Screen name="About" component={AboutScreen} options={{ title: t('about.title') }} />
    </Stack.Navigator>
  );
});
