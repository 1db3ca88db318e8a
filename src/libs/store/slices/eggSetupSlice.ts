import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { MAX_EGG_COUNT } from '../../../types/egg';
import type { EggSetup, EggSpec } from '../../../types/egg';
import { cookStarted } from '../actions';

export const DEFAULT_EGG_SPEC: EggSpec = {
  size: 'L',
  weightG: null,
  startTemperature: 'fridge',
  yolkTempC: 68,
};

const initialState: EggSetup = { specs: [DEFAULT_EGG_SPEC], selectedIndex: 0 };

function getSelectedSpec({ specs, selectedIndex }: EggSetup): EggSpec {
  const spec = specs[selectedIndex];
  if (spec === undefined) {
    throw new RangeError(
      `selectedIndex (${selectedIndex}) must be below specs.length (${specs.length})`,
    );
  }
  return spec;
}

export const eggSetupSlice = createSlice({
  name: 'eggSetup',
  initialState,
  reducers: {
    selectedEggChanged(state, { payload }: PayloadAction<Partial<EggSpec>>) {
      Object.assign(getSelectedSpec(state), payload);
    },
    eggSelected(state, { payload: index }: PayloadAction<number>) {
      state.selectedIndex = Math.min(index, state.specs.length - 1);
    },
    eggAdded(state) {
      if (state.specs.length === MAX_EGG_COUNT) return;
      state.specs.push({ ...getSelectedSpec(state) });
      state.selectedIndex = state.specs.length - 1;
    },
    selectedEggRemoved(state) {
      if (state.specs.length === 1) return;
      state.specs.splice(state.selectedIndex, 1);
      state.selectedIndex = Math.min(state.selectedIndex, state.specs.length - 1);
    },
  },
  extraReducers(builder) {
    builder.addCase(cookStarted, (state, { payload: { specs } }) => {
      state.specs = specs;
      state.selectedIndex = Math.min(state.selectedIndex, specs.length - 1);
    });
  },
  selectors: {
    selectEggSetup: (state) => state,
    selectSelectedSpec: getSelectedSpec,
  },
});

export const { selectedEggChanged, eggSelected, eggAdded, selectedEggRemoved } =
  eggSetupSlice.actions;
export const { selectEggSetup, selectSelectedSpec } = eggSetupSlice.selectors;
