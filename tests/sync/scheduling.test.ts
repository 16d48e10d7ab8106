import { createScheduler } from '@/lib/scheduler';
import { MINUTE } from '@/lib/time/span';
import { content } from '../meals/support';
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
  finishers[0]('on-request');
  await first;
  await new Promise(setImmediate);
  finishers[1]('on-request');
  await Promise.all(later);
  expect(finishers).toHaveLength(2);
});

test('retries wait ever longer, up to a minute, and start over after a success', async () => {
  jest.useFakeTimers();
  const times = [];
  let result = 'retry';
  const scheduler = createScheduler(async () => (times.push(Date.now()), result));
  const stop = scheduler.start(0);
  await jest.advanceTimersByTimeAsync(20 * MINUTE);
  const waits = times.slice(1).map((time, index) => time - times[index]);
  expect(waits.length).toBeGreaterThan(15);
  waits.forEach((wait, index) => {
    const longest = Math.min(4000 * 2 ** index, MINUTE);
    expect(wait).toBeGreaterThanOrEqual(longest / 2);
    expect(wait).toBeLessThanOrEqual(longest);
  });

  result = 'on-request';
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

const never = () => new Promise(() => {});

const openTwo = async () => {
  const cloud = createMemoryCloud();
  const [a, b] = [await openSyncedDevice(cloud.folder), await openSyncedDevice(cloud.folder)];
  jest.useFakeTimers();
  for (const { service } of [a, b]) service.start();
  await jest.advanceTimersByTimeAsync(5000);
  return { cloud, a, b };
};

test('a meal reaches a device that stays open within a minute', async () => {
  const { a, b } = await openTwo();
  await a.write('lunch', 'Soup');
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(await b.notes()).toEqual({ lunch: 'Soup' });
});

test('an idle minute costs each device one listing, whatever had to be set aside', async () => {
  const { cloud, a } = await openTwo();
  cloud.files.set('damaged', '{').set('with a bad entry', '{"format":1,"entries":[{}]}');
  await a.write('lunch', 'Soup');
  await a.write('odd', 'Too sweet', { carbsG: 900 });
  await jest.advanceTimersByTimeAsync(3 * MINUTE);
  const calls = ['list', 'read', 'create'].map((name) => jest.spyOn(cloud.folder, name));
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(calls.map(({ mock }) => mock.calls.length)).toEqual([20, 0, 0]);
  expect(a.service.progress.getState().outcome).toMatchObject({ skipped: ['damaged'], setAside: { inCloud: 1 } });
});

test.each(['status', 'list', 'read', 'create', 'remove'])(
  'a cloud whose %s never answers holds up no save, and is retried',
  async (name) => {
    const { cloud, a, b } = await openTwo();
    await a.write('lunch', 'Soup');
    await jest.advanceTimersByTimeAsync(MINUTE);
    const hung = jest.spyOn(cloud.folder, name).mockImplementation(never);
    await a.write('tea', 'Tea');
    await jest.advanceTimersByTimeAsync(7 * MINUTE);
    expect(a.service.progress.getState().outcome).toEqual({ result: 'unreachable' });
    await a.write('cake', 'Cake');
    hung.mockRestore();
    await jest.advanceTimersByTimeAsync(8 * MINUTE);
    expect(await b.notes()).toEqual({ lunch: 'Soup', tea: 'Tea', cake: 'Cake' });
  },
);

test('a health store that never answers holds up no sync', async () => {
  const { a, b } = await openTwo();
  await a.write('lunch', 'Soup');
  await jest.advanceTimersByTimeAsync(MINUTE);
  a.health.access = never;
  await b.write('lunch', 'Soup', { carbsG: 80 });
  await b.service.syncNow();
  void a.meals.save('tea', content({ note: 'Tea' }));
  await a.service.syncNow();
  await b.service.syncNow();
  expect(await a.entries()).toMatchObject([{ carbsG: 80 }, { syncState: 'synced' }]);
  expect(await b.notes()).toEqual({ lunch: 'Soup', tea: 'Tea' });
});
