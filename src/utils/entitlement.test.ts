import { advanceTrial, getTrialEndMs, isProActive } from './entitlement';
import type { Entitlement } from '../types/entitlement';

const FREE: Entitlement = { isProPurchased: false, trialStartedAt: null, hasTrialEnded: false };
const TRIAL: Entitlement = { ...FREE, trialStartedAt: '2027-01-09T07:00:00.000Z' };

function isProActiveAt(entitlement: Entitlement, timestamp: string): boolean {
  return isProActive(advanceTrial(entitlement, Date.parse(timestamp)));
}

test('Pro is inactive without a purchase or a trial', () => {
  expect(isProActive(FREE)).toBe(false);
});

test.each(['2027-01-09T07:00:00.000Z', '2027-01-10T06:59:59.999Z'])(
  'Pro is active within the trial, at %s',
  (timestamp) => {
    expect(isProActiveAt(TRIAL, timestamp)).toBe(true);
  },
);

test('the trial ends exactly 24 hours after its start', () => {
  expect(isProActiveAt(TRIAL, '2027-01-10T07:00:00.000Z')).toBe(false);
});

test('the trial ends when the clock is earlier than its start', () => {
  expect(isProActiveAt(TRIAL, '2027-01-09T06:00:00.000Z')).toBe(false);
});

test('an ended trial stays ended when the clock returns to within it', () => {
  const endedTrial = advanceTrial(TRIAL, Date.parse('2027-01-10T08:00:00.000Z'));

  expect(isProActiveAt(endedTrial, '2027-01-09T08:00:00.000Z')).toBe(false);
});

test('a purchase keeps Pro active after the trial', () => {
  expect(isProActiveAt({ ...TRIAL, isProPurchased: true }, '2030-01-01T00:00:00.000Z')).toBe(true);
});

test('elapsed time does not end an unused trial', () => {
  expect(advanceTrial(FREE, Date.parse('2030-01-01')).hasTrialEnded).toBe(false);
});

test('getTrialEndMs is 24 hours after the start of a running trial', () => {
  expect(getTrialEndMs(TRIAL)).toBe(Date.parse('2027-01-10T07:00:00.000Z'));
});
