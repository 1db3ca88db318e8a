import {
  Location,
  type LocationPermissionResponse,
  type Position,
  type PositionWatchHandle,
} from 'expo-location/next';

import { createAltitudeLocator } from './createAltitudeLocator';

jest.mock('expo-location/next', () => ({
  Location: {
    hasLocationServicesEnabled: jest.fn(),
    requestForegroundPermissions: jest.fn(),
    watchPosition: jest.fn(),
  },
  LocationAccuracy: { FULL: 'full' },
  LocationProfile: { OTHER_NAVIGATION: 'otherNavigation' },
}));

const FULL_PERMISSION = { granted: true, accuracy: 'full' } as LocationPermissionResponse;
const DENVER_POSITION = { mslAltitude: 1609, altitude: 1592, verticalAccuracy: 8 };
const DENVER_RESULT = { status: 'found', fix: { altitudeM: 1610, accuracyM: 8 } };

const location = jest.mocked(Location);
const dispose = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  location.hasLocationServicesEnabled.mockReturnValue(true);
  location.requestForegroundPermissions.mockResolvedValue(FULL_PERMISSION);
  location.watchPosition.mockReturnValue({ dispose } as unknown as PositionWatchHandle);
});

afterEach(() => {
  jest.useRealTimers();
});

async function startLocating() {
  const abortController = new AbortController();
  const onResult = jest.fn();
  void createAltitudeLocator().locateAltitude(abortController.signal).then(onResult);
  await jest.advanceTimersByTimeAsync(0);
  return { abortController, onResult };
}

async function emitPosition(overrides: Partial<Position>) {
  const position = {
    timestamp: Date.now(),
    altitude: null,
    mslAltitude: null,
    verticalAccuracy: null,
    ...overrides,
  };
  location.watchPosition.mock.lastCall?.[0].onPosition(position as Position);
  await jest.advanceTimersByTimeAsync(0);
}

/** Emits `positions`, lets the timeout elapse and returns the result. */
async function locateAltitude(...positions: Partial<Position>[]) {
  const { onResult } = await startLocating();
  for (const position of positions) {
    await emitPosition(position);
  }
  await jest.advanceTimersByTimeAsync(15_000);
  return onResult.mock.lastCall?.[0];
}

describe('a fix', () => {
  test('is requested with a high-accuracy profile', async () => {
    await startLocating();

    expect(location.watchPosition.mock.lastCall?.[0].profile).toBe('otherNavigation');
  });

  test('resolves immediately with the altitude above sea level', async () => {
    const { onResult } = await startLocating();

    await emitPosition(DENVER_POSITION);

    expect(onResult).toHaveBeenCalledWith(DENVER_RESULT);
  });

  test('uses the ellipsoidal altitude when there is no other', async () => {
    expect(await locateAltitude({ altitude: 1592 })).toEqual({
      status: 'found',
      fix: { altitudeM: 1590, accuracyM: null },
    });
  });

  test.each([
    [0, 0],
    [-3, 0],
    [-404, -400],
    [6004, 6000],
  ])('of %d m is rounded to %d m', async (mslAltitude, expectedM) => {
    const result = await locateAltitude({ mslAltitude, verticalAccuracy: 5 });

    expect(result.fix.altitudeM).toBe(expectedM);
  });

  test('is accepted after a position without an altitude', async () => {
    expect(await locateAltitude({}, DENVER_POSITION)).toEqual(DENVER_RESULT);
  });

  test('disposes of the watcher once', async () => {
    await locateAltitude(DENVER_POSITION);

    expect(dispose).toHaveBeenCalledTimes(1);
  });
});

describe('a failure', () => {
  test('is servicesDisabled, with no prompt, when location services are off', async () => {
    location.hasLocationServicesEnabled.mockReturnValue(false);

    expect(await locateAltitude()).toEqual({ status: 'failed', reason: 'servicesDisabled' });
    expect(location.requestForegroundPermissions).not.toHaveBeenCalled();
  });

  test.each([
    ['permissionDenied', { granted: false, accuracy: 'notGranted' }],
    ['approximateOnly', { granted: true, accuracy: 'reduced' }],
  ])('is %s for the permission %j', async (reason, permission) => {
    location.requestForegroundPermissions.mockResolvedValue(
      permission as LocationPermissionResponse,
    );

    expect(await locateAltitude()).toEqual({ status: 'failed', reason });
  });

  test.each([
    ['noAltitude', { altitude: null }],
    ['noAltitude', { altitude: 0, verticalAccuracy: null }],
    ['noAltitude', { mslAltitude: 1609, verticalAccuracy: 0 }],
    ['outOfRange', { mslAltitude: 6005, verticalAccuracy: 5 }],
    ['outOfRange', { mslAltitude: -406, verticalAccuracy: 5 }],
  ])('is %s for the position %j', async (reason, position) => {
    expect(await locateAltitude(position)).toEqual({ status: 'failed', reason });
  });

  test('is timeout when the only position is over 5 minutes old', async () => {
    const result = await locateAltitude({ ...DENVER_POSITION, timestamp: Date.now() - 301_000 });

    expect(result).toEqual({ status: 'failed', reason: 'timeout' });
  });

  test('is error when the watcher reports one', async () => {
    const { onResult } = await startLocating();

    location.watchPosition.mock.lastCall?.[0].onError?.({ code: 'ERR', message: 'No provider' });
    await jest.advanceTimersByTimeAsync(0);

    expect(onResult).toHaveBeenCalledWith({ status: 'failed', reason: 'error' });
  });

  test.each([
    'hasLocationServicesEnabled',
    'requestForegroundPermissions',
    'watchPosition',
  ] as const)('is error when %s throws', async (functionName) => {
    location[functionName].mockImplementation(() => {
      throw new Error('Native failure');
    });

    expect(await locateAltitude()).toEqual({ status: 'failed', reason: 'error' });
  });
});

describe('the timeout', () => {
  test('elapses 15 s after the permission prompt is answered', async () => {
    location.requestForegroundPermissions.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve(FULL_PERMISSION), 60_000)),
    );
    const { onResult } = await startLocating();

    await jest.advanceTimersByTimeAsync(74_999);
    expect(onResult).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ status: 'failed', reason: 'timeout' });
  });

  test('disposes of the watcher', async () => {
    await locateAltitude();

    expect(dispose).toHaveBeenCalledTimes(1);
  });
});

describe('an abort', () => {
  test('stops the watcher', async () => {
    const { abortController, onResult } = await startLocating();

    abortController.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(onResult).toHaveBeenCalledWith({ status: 'aborted' });
    expect(dispose).toHaveBeenCalledTimes(1);
  });

  test('during the permission prompt starts no watcher', async () => {
    const abortController = new AbortController();
    const result = createAltitudeLocator().locateAltitude(abortController.signal);

    abortController.abort();

    expect(await result).toEqual({ status: 'aborted' });
    expect(location.watchPosition).not.toHaveBeenCalled();
  });

  test('after a fix does not dispose of the watcher again', async () => {
    const { abortController } = await startLocating();
    await emitPosition(DENVER_POSITION);

    abortController.abort();

    expect(dispose).toHaveBeenCalledTimes(1);
  });
});
