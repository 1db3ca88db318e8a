import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { City } from '../../types/city';

export type RouteParams = {
  Home: undefined;
  Altitude: { shouldLocate?: boolean; city?: City } | undefined;
  CitySearch: undefined;
  ActiveCook: undefined;
  History: undefined;
  Favourites: undefined;
  Upsell: undefined;
  Settings: undefined;
  AlarmSound: undefined;
  AlarmTest: undefined;
  SeasonalLook: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<RouteParams>>;

/** Ignores a repeated tap, which would close the previous screen too. */
export function closeScreen(navigation: { isFocused(): boolean; goBack(): void }): void {
  if (navigation.isFocused()) navigation.goBack();
}
