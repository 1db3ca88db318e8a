import type { ParseKeys } from 'i18next';

import type { ScenarioName } from '../dev/scenarios';

/** A translation key taps the control with that text. */
export type Step =
  | ParseKeys
  | { type: string }
  | { tapText: string }
  | { longPressText: string }
  | { swipeText: string }
  | { elapseSeconds: number }
  | { keyboardHeight: number }
  | { goBack: true };

export type ScreenState = [scenario: ScenarioName, ...steps: Step[]];

const BACK: Step = { goBack: true };
const OPEN_UPSELL: Step = 'setup.addEgg';
const OPEN_CITY_SEARCH: Step[] = ['firstRun.enterAltitude', 'city.title'];
const OPEN_ALARM_TEST: Step[] = [BACK, 'settings.title', 'alarmTest.title'];
const RESTORE: Step[] = ['settings.title', 'pro.restore'];

/** Every designed state, and how to reach it. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'launch-read-failed': ['storage-read-failed'],
  'launch-newer-version': ['storage-newer-version'],
  'launch-unexpected-error': ['unexpected-error'],
  'launch-data-reset': ['storage-corrupt'],

  'altitude-first-run': ['first-run'],
  'altitude-empty': ['first-run', 'firstRun.enterAltitude'],
  'altitude-keyboard': [
    'first-run',
    'firstRun.enterAltitude',
    { type: '2240' },
    { keyboardHeight: 260 },
  ],
  'altitude-invalid': ['first-run', 'firstRun.enterAltitude', { type: '90000' }],
  'altitude-unsaved': ['first-run', 'firstRun.enterAltitude', { type: '900' }, BACK],
  'altitude-locating': ['location-pending', 'altitude.useLocation'],
  'altitude-found': ['location-found', 'altitude.useLocation'],
  'altitude-denied': ['location-denied', 'altitude.useLocation', { type: '1,600' }],
  'altitude-approximate': ['location-approximate', 'altitude.useLocation'],
  'altitude-services-off': ['location-services-off', 'altitude.useLocation'],
  'altitude-timeout': ['location-timeout', 'altitude.useLocation'],
  'altitude-no-altitude': ['location-no-altitude', 'altitude.useLocation'],
  'altitude-out-of-range': ['location-out-of-range', 'altitude.useLocation'],
  'altitude-error': ['location-error', 'altitude.useLocation'],
  'city-empty': ['first-run', ...OPEN_CITY_SEARCH],
  'city-results': ['first-run', ...OPEN_CITY_SEARCH, { type: 'san' }],
  'city-no-match': ['first-run', ...OPEN_CITY_SEARCH, { type: 'zzzz' }],
  'city-unreadable': ['city-data-unreadable', ...OPEN_CITY_SEARCH],
  'city-selected': ['first-run', ...OPEN_CITY_SEARCH, { type: 'bogota' }, { tapText: 'Bogotá' }],

  'setup-free': ['free'],
  'setup-sponsor': ['ad-sponsor'],
  'setup-ad-collapsed': ['ad-collapsed'],
  'setup-pro': ['pro', 'doneness.runny.name'],
  'setup-two-eggs': ['pro', 'setup.addEgg'],
  'setup-three-eggs': ['three-eggs'],
  'setup-six-eggs': ['six-eggs'],
  'setup-egg-limit': ['six-eggs', 'setup.addEgg'],
  'setup-sea-level': ['sea-level-assumed'],
  'setup-capped': ['capped-slider'],
  'setup-stale': ['stale-altitude'],
  'setup-cook-in-progress': ['cooking', BACK],
  'setup-save-favourite': ['pro', 'setup.saveFavourite'],
  'setup-favourite-limit': ['full-lists', 'setup.saveFavourite'],
  'setup-weight-sheet': ['free', 'weight.segment'],
  'setup-exact-weight': ['exact-weight'],
  'setup-adjusted': ['adjusted'],
  'setup-write-failed': ['storage-write-failed', 'doneness.medium.name'],
  'season-spring': ['spring'],
  'season-summer': ['summer'],
  'season-autumn': ['autumn'],
  'season-winter': ['winter'],

  'cook-one-egg': ['alarm-kit'],
  'cook-silent-mode': ['alarm-notification'],
  'cook-three-eggs': ['cooking-three-eggs'],
  'cook-six-eggs': ['cooking-six-eggs'],
  'cook-add-in': ['add-in-alert'],
  'cook-add-in-overlay': ['add-in-alert', BACK],
  'cook-paused': ['paused'],
  'cook-capped': ['capped-slider', 'setup.start'],
  'cook-notifications-denied': ['notifications-denied'],
  'cook-sounds-off': ['sounds-off'],
  'cook-exact-alarms-off': ['exact-alarms-off'],
  'cook-do-not-disturb': ['do-not-disturb'],
  'cook-scheduling-failed': ['scheduling-failed'],
  'cook-cancel': ['cooking', 'cook.cancel'],
  'done-one-egg': ['done'],
  'done-three-eggs': ['done-three-eggs'],
  'done-six-eggs': ['done-six-eggs'],
  'done-late': ['done-late'],
  'done-cooling': ['done', 'done.stop', { elapseSeconds: 18 }],
  'done-feedback': ['done', 'done.stop', { elapseSeconds: 18 }, 'rating.tooSoft'],
  'done-cooled': ['done-three-eggs', 'done.stop', { elapseSeconds: 60 }],

  'history-empty': ['free', 'history.title'],
  'history-full': ['full-lists', 'history.title'],
  'history-swiped': ['saved-eggs', 'history.title', { swipeText: '11:25' }],
  'history-undo': ['saved-eggs', 'history.title', { swipeText: '11:25' }, 'common.delete'],
  'history-details': ['saved-eggs', 'history.title', { tapText: '11:25' }],
  'history-replace': ['cooking', BACK, 'history.title', 'history.cookAgain'],
  'favourites-locked': ['free', 'favourites.title'],
  'favourites-locked-saved': ['trial-expired', 'favourites.title'],
  'favourites-empty': ['pro', 'favourites.title'],
  'favourites-list': ['saved-eggs', 'favourites.title'],
  'favourites-rename': [
    'saved-eggs',
    'favourites.title',
    { longPressText: 'Picnic' },
    { type: ' ' },
    'common.save',
  ],
  'favourites-undo': ['saved-eggs', 'favourites.title', { swipeText: 'Picnic' }, 'common.delete'],

  'settings-free': ['free', 'settings.title'],
  'settings-trial': ['trial', 'settings.title'],
  'settings-pro': ['pro', 'settings.title', 'theme.system'],
  'settings-adjusted': ['adjusted', 'settings.title'],
  'settings-sound': ['free', 'settings.title', 'settings.sound', 'sound.marimba'],
  'settings-season': ['free', 'settings.title', 'settings.seasonalLook'],
  'settings-about': ['free', 'settings.title', 'about.title'],
  'settings-restored': ['purchase-restorable', ...RESTORE],
  'settings-nothing-to-restore': ['free', ...RESTORE],
  'settings-restore-pending': ['purchase-pending', ...RESTORE],
  'settings-restore-unavailable': ['store-unavailable', ...RESTORE],
  'alarm-test-ready': ['alarm-channel', ...OPEN_ALARM_TEST],
  'alarm-test-blocked': ['exact-alarms-off', ...OPEN_ALARM_TEST],
  'alarm-test-waiting': ['alarm-kit', ...OPEN_ALARM_TEST, { tapText: ' 5 ' }, { elapseSeconds: 2 }],
  'alarm-test-ringing': [
    'alarm-notification',
    ...OPEN_ALARM_TEST,
    { tapText: ' 5 ' },
    { elapseSeconds: 6 },
  ],

  'upsell-trial-available': ['free', OPEN_UPSELL],
  'upsell-trial-started': ['free', OPEN_UPSELL, 'pro.startTrial'],
  'upsell-trial-used': ['trial-expired', OPEN_UPSELL],
  'upsell-loading-price': ['price-loading', OPEN_UPSELL],
  'upsell-purchasing': ['purchase-slow', OPEN_UPSELL, 'pro.purchase'],
  'upsell-pending': ['purchase-pending', OPEN_UPSELL],
  'upsell-failed': ['purchase-failed', OPEN_UPSELL, 'pro.purchase'],
  'upsell-unavailable': ['store-unavailable', OPEN_UPSELL],
  'upsell-success': ['free', OPEN_UPSELL, 'pro.purchase'],
  'upsell-already-owned': ['purchase-already-owned', OPEN_UPSELL, 'pro.purchase'],
  'upsell-refunded': ['purchase-refunded'],
};
