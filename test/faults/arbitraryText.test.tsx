import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { createProScenario } from '../../dev/scenarioBuilders';
import { fireAccessibilityAction, relaunchApp } from '../appSteps';
import { getStoredSlice } from '../deviceState';
import type { FakeServices } from '../fakes/createFakeServices';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

const SEED = 20270109;

/** Each has a special meaning in i18next, a regular expression, JSON or an object lookup. */
const SYNTAX_TEXTS = ['{{name}}', '$t(common.ok)', '$& $1', '<b>"\\</b>', '([a-z]+', '__proto__'];

const numberLikeText = fc.stringMatching(/^[-− ]?\d{1,3}[., ]?\d{0,3} ?(m|ft|g|oz)?$/);

const TEXTS = [
  ...SYNTAX_TEXTS,
  ...['', ' ', '\u0000', '\uD83E', '\u202E62', '62.5', '-0', '1e309', 'NaN', '٦٢', '| |'],
  '9'.repeat(10_000),
  ...fc.sample(numberLikeText, { seed: SEED, numRuns: 12 }),
  ...fc.sample(fc.string({ unit: 'binary', maxLength: 40, size: 'max' }), {
    seed: SEED,
    numRuns: 8,
  }),
];

type Form = {
  label: string;
  submitLabel: string;
  errorPattern: RegExp;
  openForm(): Promise<void>;
};

/**
 * Submits each of `TEXTS` and calls `checkAccepted` when the form closes. Rejected text must stay
 * in the field, with an error and without a storage write.
 */
async function submitEveryText(
  { storage }: FakeServices,
  form: Form,
  checkAccepted: () => void,
): Promise<void> {
  let acceptedCount = 0;
  await form.openForm();

  for (const text of TEXTS) {
    const writeCount = storage.writtenKeys.length;
    await enterText(form.label, text);
    await pressButton(form.submitLabel);

    const field = screen.queryByLabelText(form.label);
    if (field === null) {
      acceptedCount += 1;
      checkAccepted();
      await form.openForm();
    } else {
      expect(field).toHaveProp('value', text);
      expect(screen.getByText(form.errorPattern)).toBeVisible();
      expect(storage.writtenKeys).toHaveLength(writeCount);
    }
  }
  expect(acceptedCount).toBeGreaterThan(0);
}

function expectInRange(value: number | null | undefined, min: number, max: number): void {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

test('any altitude text is rejected with a message or stored as −400 to 6,000 m', async () => {
  const services = await renderApp();
  const form: Form = {
    label: 'Your altitude',
    submitLabel: 'Save altitude',
    errorPattern: /^(Enter (your|an) altitude|That’s too long|That isn’t a number|Use metres)/,
    openForm: () => pressButton(/boils at/),
  };

  await submitEveryText(services, form, () => {
    expectInRange(getStoredSlice(services, 'altitude')?.altitudeM, -400, 6000);
    expect(screen.getByRole('timer')).toHaveTextContent(/^\d\d:\d\d$/);
  });
});

test('any weight text is rejected with a message or stored as 35 to 90 g', async () => {
  const services = await renderApp();
  const form: Form = {
    label: 'Weight in grams',
    submitLabel: 'Use this weight',
    errorPattern: /^(Enter (the egg’s|a) weight|That’s too long|That isn’t a number|Use grams)/,
    openForm: () => pressControl('radio', /^Exact weight/),
  };

  await submitEveryText(services, form, () => {
    expectInRange(getStoredSlice(services, 'eggSetup')?.specs[0]?.weightG, 35, 90);
  });
});

test('any favourite name is rejected with a message or stored as 1 to 30 characters', async () => {
  const services = await renderApp(createProScenario());
  const form: Form = {
    label: 'Name',
    submitLabel: 'Save',
    errorPattern: /^(Enter a name|Use 30 characters or fewer)/,
    openForm: () => pressButton('Save favourite'),
  };

  await submitEveryText(services, form, () => {
    const name = getStoredSlice(services, 'favourites')?.[0]?.name ?? '';
    expectInRange([...name.trim()].length, 1, 30);
  });
});

test.each(SYNTAX_TEXTS)(
  'the favourite name %s is stored and interpolated literally',
  async (name) => {
    const services = await renderApp(createProScenario());
    await pressButton('Save favourite');
    await enterText('Name', name);
    await pressButton('Save');
    await relaunchApp(services);

    await pressButton('Favourites');
    await fireAccessibilityAction('button', /Jammy · L · Fridge/, 'delete');

    expect(screen.getByText(`Deleted “${name}”`)).toBeVisible();
  },
);

test('any city query shows the hint, results or the way back to manual entry', async () => {
  await renderApp({});
  await pressButton('Enter altitude');
  await pressButton('Find my city');

  for (const text of TEXTS) {
    await enterText('City', text);

    expect(
      screen.getAllByText(/^Search for your city|\d m$|^Enter altitude by hand$/)[0],
    ).toBeVisible();
  }
});
