import { MemoryFileSystem, MemoryStorage } from '@/dev/memoryStorage';
import { runRequest } from '@/services/firebase/request';
import type { SyncTransport } from '@/sync/ports';
import { getRetryDelay, TaskScheduler } from '@/sync/scheduler';
import { SyncEngine } from '@/sync/syncEngine';

import { createDeferred } from '../support/async';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [3, 1, 8000],
  [5000, 0, 30_000],
  [5000, 1, 60_000],
])('after %i failures with jitter %i waits %i ms', (attemptCount, random, expected) => {
  expect(getRetryDelay(attemptCount, random)).toBe(expected);
});

it('keeps retrying a task that fails for a day', async () => {
  const scheduler = new TaskScheduler(
    () => Promise.reject(new Error('offline')),
    () => true
  );

  await scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(24 * 3_600_000);

  expect(scheduler.store.getState().attempts).toBeGreaterThanOrEqual(24 * 60);
});

it('runs once more for all requests that arrive during a run', async () => {
  const firstRun = createDeferred();
  const runTask = jest.fn(() => firstRun.promise);
  const scheduler = new TaskScheduler(runTask, () => true);
  void scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(0);

  const requests = [scheduler.requestRun(), scheduler.requestRun()];
  firstRun.resolve();
  await Promise.all(requests);

  expect(runTask).toHaveBeenCalledTimes(2);
});

it('answers a request after a failed run although further runs keep being requested', async () => {
  const scheduler = new TaskScheduler(
    () => runRequest(() => createDeferred().promise, 65_000),
    () => true
  );
  const onAnswered = jest.fn();
  void scheduler.requestRun().then(onAnswered);
  setInterval(() => scheduler.requestRun(), 60_000);

  await jest.advanceTimersByTimeAsync(65_000);

  expect(onAnswered).toHaveBeenCalled();
});

it('restarts a failed listener on the 60 second interval', async () => {
  const watchProjects = jest.fn((_onProjects, onError) => {
    onError(new Error('the stream closed'));
    return () => undefined;
  });
  const transport = { watchProjects } as unknown as SyncTransport;
  const engine = new SyncEngine({
    userId: 'maya',
    storage: new MemoryStorage(),
    transport,
    openDirectory: new MemoryFileSystem().openDirectory,
    generateId: String,
    getNow: () => new Date(),
  });

  engine.startSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(watchProjects).toHaveBeenCalledTimes(2);
});

it('fails a request that never answers with a timeout', async () => {
  const failure = runRequest(() => createDeferred().promise, 5000).catch((error) => error);

  await jest.advanceTimersByTimeAsync(5000);

  expect(await failure).toMatchObject({ reason: 'timeout' });
});
