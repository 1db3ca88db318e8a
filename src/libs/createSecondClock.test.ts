import { createSecondClock } from './createSecondClock';

function startClock() {
  const onClockJump = jest.fn();
  const tickTimesMs: number[] = [];
  const clock = createSecondClock({ onClockJump });
  const unsubscribe = clock.subscribe(() => tickTimesMs.push(Date.now()));
  return { clock, onClockJump, tickTimesMs, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 100_400 });
});

test('ticks at each whole second, whenever the subscription began', () => {
  const { tickTimesMs } = startClock();

  jest.advanceTimersByTime(3000);

  expect(tickTimesMs).toEqual([101_000, 102_000, 103_000]);
});

test('runs no timeout without a listener', () => {
  createSecondClock({ onClockJump: jest.fn() });

  expect(jest.getTimerCount()).toBe(0);
});

test('several listeners share one timeout', () => {
  startClock().clock.subscribe(jest.fn());

  expect(jest.getTimerCount()).toBe(1);
});

test('keeps ticking when one of two listeners unsubscribes', () => {
  const { clock, tickTimesMs } = startClock();
  const unsubscribeOther = clock.subscribe(jest.fn());

  unsubscribeOther();
  jest.advanceTimersByTime(1000);

  expect(tickTimesMs).toEqual([101_000]);
});

test('clears the timeout when the last listener unsubscribes', () => {
  startClock().unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

test('clears the timeout when the last listener unsubscribes during a tick', () => {
  const clock = createSecondClock({ onClockJump: jest.fn() });
  const unsubscribe = clock.subscribe(() => unsubscribe());

  jest.advanceTimersByTime(1000);

  expect(jest.getTimerCount()).toBe(0);
});

test('ticks again for a listener that subscribes after the clock has stopped', () => {
  const { clock, unsubscribe } = startClock();
  const listener = jest.fn();
  unsubscribe();

  clock.subscribe(listener);
  jest.advanceTimersByTime(2000);

  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([60_000, -60_000])('reports a clock change of %d ms once', (offsetMs) => {
  const { onClockJump } = startClock();

  jest.setSystemTime(Date.now() + offsetMs);
  jest.advanceTimersByTime(3000);

  expect(onClockJump).toHaveBeenCalledTimes(1);
});

describe('after a tick that is 1.5 s late', () => {
  function runLateTick() {
    const startedClock = startClock();
    jest.setSystemTime(Date.now() + 1500);
    jest.advanceTimersByTime(2000);
    return startedClock;
  }

  test('reports no clock change', () => {
    expect(runLateTick().onClockJump).not.toHaveBeenCalled();
  });

  test('the next tick is at a whole second again', () => {
    expect(runLateTick().tickTimesMs).toEqual([102_500, 103_000]);
  });
});
