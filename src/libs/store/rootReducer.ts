import { combineSlices } from '@reduxjs/toolkit';

import { alarmsSlice } from './slices/alarmsSlice';
import { altitudeSlice } from './slices/altitudeSlice';
import { cookSlice } from './slices/cookSlice';
import { deviceSlice } from './slices/deviceSlice';
import { eggSetupSlice } from './slices/eggSetupSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { favouritesSlice } from './slices/favouritesSlice';
import { historySlice } from './slices/historySlice';
import { noticeSlice } from './slices/noticeSlice';
import { purchaseSlice } from './slices/purchaseSlice';
import { settingsSlice } from './slices/settingsSlice';

export const rootReducer = combineSlices(
  alarmsSlice,
  altitudeSlice,
  cookSlice,
  deviceSlice,
  eggSetupSlice,
  entitlementSlice,
  favouritesSlice,
  historySlice,
  noticeSlice,
  purchaseSlice,
  settingsSlice,
);
