import { createEmitter } from './createEmitter';
import type { CookStatus, CookStatusNotifier } from '../../src/types/alarm';
import type { PurchaseTokenStore } from '../../src/types/billing';
import type { AppLifecycle, Haptics, SystemUi } from '../../src/types/device';
import type { SoundName, SoundPlayer } from '../../src/types/sound';

// Fakes that only record the state of a device feature.

export type FakeAppLifecycle = AppLifecycle & { setForeground(isForeground: boolean): void };

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { addListener, emitEvent } = createEmitter<boolean>();
  return { addForegroundListener: addListener, setForeground: emitEvent };
}

export type FakeCookStatusNotifier = CookStatusNotifier & { status: CookStatus | null };

export function createFakeCookStatusNotifier(): FakeCookStatusNotifier {
  const notifier: FakeCookStatusNotifier = {
    status: null,
    async showStatus(status) {
      notifier.status = status;
    },
    async dismissStatus() {
      notifier.status = null;
    },
  };
  return notifier;
}

export type FakeHaptics = Haptics & {
  feedback: ('selection' | 'start')[];
  vibration: { shouldLoop: boolean } | null;
};

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    feedback: [],
    vibration: null,
    playSelectionFeedback: () => haptics.feedback.push('selection'),
    playStartFeedback: () => haptics.feedback.push('start'),
    startVibration(options) {
      haptics.vibration = options;
    },
    stopVibration() {
      haptics.vibration = null;
    },
  };
  return haptics;
}

export type FakePurchaseTokenStore = PurchaseTokenStore & {
  token: string | null;
  isFailing: boolean;
};

export function createFakePurchaseTokenStore(): FakePurchaseTokenStore {
  function throwIfFailing(): void {
    if (store.isFailing) throw new Error('isFailing is true');
  }

  const store: FakePurchaseTokenStore = {
    token: null,
    isFailing: false,
    async getToken() {
      throwIfFailing();
      return store.token;
    },
    async setToken(token) {
      throwIfFailing();
      store.token = token;
    },
    async deleteToken() {
      throwIfFailing();
      store.token = null;
    },
  };
  return store;
}

export type FakeSoundPlayer = SoundPlayer & {
  sound: { name: SoundName; shouldLoop: boolean } | null;
};

export function createFakeSoundPlayer(): FakeSoundPlayer {
  const player: FakeSoundPlayer = {
    sound: null,
    async playSound(name, { shouldLoop }) {
      player.sound = { name, shouldLoop };
    },
    stopSound() {
      player.sound = null;
    },
  };
  return player;
}

export type FakeSystemUi = SystemUi & {
  isSplashScreenVisible: boolean;
  colorScheme: string | null;
  windowBackgroundColor: string | null;
  keepAwakeCount: number;
  /** URLs, `appSettings` and `locationSettings`, in the order opened. */
  openedTargets: string[];
};

export function createFakeSystemUi(): FakeSystemUi {
  const systemUi: FakeSystemUi = {
    isSplashScreenVisible: true,
    colorScheme: null,
    windowBackgroundColor: null,
    keepAwakeCount: 0,
    openedTargets: [],
    loadFonts: () => Promise.resolve(),
    hideSplashScreen() {
      systemUi.isSplashScreenVisible = false;
    },
    setColorScheme(colorScheme) {
      systemUi.colorScheme = colorScheme;
    },
    setWindowBackgroundColor(color) {
      systemUi.windowBackgroundColor = color;
    },
    keepScreenAwake() {
      systemUi.keepAwakeCount += 1;
      return () => {
        systemUi.keepAwakeCount -= 1;
      };
    },
    openAppSettings: () => systemUi.openedTargets.push('appSettings'),
    openLocationSettings: () => systemUi.openedTargets.push('locationSettings'),
    openUrl: (url) => systemUi.openedTargets.push(url),
  };
  return systemUi;
}
