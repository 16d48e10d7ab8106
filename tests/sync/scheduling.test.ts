import { createScheduler } from '@/features/sync/scheduler';
import { MINUTE } from '@/lib/time/span';
import { openSyncedDevice } from './support/device';
import { createMemoryCloud } from './support/memory-cloud';

afterEach(() => jest.useRealTimers());

test('runs go one at a time, and requests made during one share the next', async () => {
  const finishers = [];
  const { request } = createScheduler(() => new Promise((finish) => finishers.push(finish)));
  const first = request();
  await Promise.resolve();
  const later = [request(), request(), request()];
  await new Promise(setImmediate);
  expect(finishers).toHaveLength(1);
  finishers[0]('done');
  await first;
  await new Promise(setImmediate);
  finishers[1]('done');
  await Promise.all(later);
  expect(finishers).toHaveLength(2);
});

test('retries wait ever longer, up to 15 minutes, and start over after a success', async () => {
  jest.useFakeTimers();
  const times = [];
  let result = 'retry';
  const scheduler = createScheduler(async () => (times.push(Date.now()), result));
  const stop = scheduler.start(0);
  await jest.advanceTimersByTimeAsync(180 * MINUTE);
  const waits = times.slice(1).map((time, index) => time - times[index]);
  expect(waits.length).toBeGreaterThan(15);
  waits.forEach((wait, index) => {
    const longest = Math.min(4000 * 2 ** index, 15 * MINUTE);
    expect(wait).toBeGreaterThanOrEqual(longest / 2);
    expect(wait).toBeLessThanOrEqual(longest);
  });

  result = 'done';
  await scheduler.request();
  expect(jest.getTimerCount()).toBe(0);
  result = 'retry';
  await scheduler.request();
  times.length = 0;
  await jest.advanceTimersByTimeAsync(4000);
  expect(times).toHaveLength(1);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test.each(['unreachable', 'storage-full', 'access-lost'])(
  'a save during "%s" stays pending, and is retried unasked',
  async (problem) => {
    const cloud = createMemoryCloud();
    const phone = await openSyncedDevice(cloud.folder);
    jest.useFakeTimers();
    const stop = phone.service.start();
    cloud.problem = problem;
    await phone.write('lunch', 'Soup');
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(await phone.entries()).toMatchObject([{ syncState: 'pending' }]);
    cloud.problem = null;
    await jest.advanceTimersByTimeAsync(5 * MINUTE);
    expect(await phone.entries()).toMatchObject([{ syncState: 'synced' }]);
    stop();
  },
);

test('a cloud that never answers holds up no save and no read', async () => {
  const { folder } = createMemoryCloud();
  const asked = new Promise((resolve) => (folder.list = () => new Promise(resolve)));
  const phone = await openSyncedDevice(folder);
  const stop = phone.service.start();
  await phone.write('lunch', 'Soup');
  await asked;
  await phone.write('tea', 'Tea');
  expect(await phone.notes()).toEqual({ lunch: 'Soup', tea: 'Tea' });
  stop();
});
