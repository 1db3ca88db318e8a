import { createSerialTask } from './createSerialTask';
import { simulateLatency } from '../../test/fakes/simulateLatency';

/** Each run takes 100 ms. The first one is in progress when this resolves. */
async function startSlowTask() {
  const startTimesMs: number[] = [];
  const runTask = createSerialTask(() => {
    startTimesMs.push(Date.now());
    return simulateLatency(100);
  });
  void runTask();
  await jest.advanceTimersByTimeAsync(0);
  return { runTask, startTimesMs };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});

test('a call during a run starts the next run when that one ends', async () => {
  const { runTask, startTimesMs } = await startSlowTask();

  void runTask();
  await jest.runAllTimersAsync();

  expect(startTimesMs).toEqual([0, 100]);
});

test('calls made while a run is queued share that run', async () => {
  const { runTask, startTimesMs } = await startSlowTask();

  void Promise.all([runTask(), runTask(), runTask()]);
  await jest.runAllTimersAsync();

  expect(startTimesMs).toHaveLength(2);
});

test('a call resolves when its own run ends, not the run in progress', async () => {
  const { runTask } = await startSlowTask();

  const endTimeMs = runTask().then(() => Date.now());
  await jest.runAllTimersAsync();

  await expect(endTimeMs).resolves.toBe(200);
});

test('a rejected run does not block the next one', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('first run')).mockResolvedValue(undefined);
  const runTask = createSerialTask(task);

  await expect(runTask()).rejects.toThrow('first run');
  await expect(runTask()).resolves.toBeUndefined();
});
