export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Unsubscribe = () => void;

export type DeviceLocale = {
  /** The first of the user's preferred languages that the app has, otherwise English. */
  language: Language;
  /** BCP 47 tag for numbers, dates and clock times: `language` with the device's region. */
  formatLocale: string;
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  usesFeet: boolean;
  usesFahrenheit: boolean;
  /** Null when the device does not report it. */
  uses24HourClock: boolean | null;
  /** IANA name. Null when the device does not report it. */
  timeZone: string | null;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type AppLifecycle = {
  /** Closing a system prompt reports `true`. On Android, opening one reports `false`. */
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
};

/** No method throws. */
export type Haptics = {
  playSelectionFeedback(): void;
  playStartFeedback(): void;
  startVibration(options: { shouldLoop: boolean }): void;
  stopVibration(): void;
};

/** No method throws or rejects. */
export type SystemUi = {
  loadFonts(): Promise<void>;
  hideSplashScreen(): void;
  /** Applies the theme to native views, such as the keyboard. `system` follows the device. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  setWindowBackgroundColor(color: string): void;
  /** Keeps the screen on until the returned function is called. Calls may overlap. */
  keepScreenAwake(): Unsubscribe;
  openAppSettings(): void;
  /** Opens the device-wide location switch where the platform allows it, else the app's settings. */
  openLocationSettings(): void;
  openUrl(url: string): void;
};
