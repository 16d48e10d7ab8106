import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { HEALTH_QUERIES } from '@/features/health/health.context';
import { useShownHealth } from '@/features/health/reader.vm';
import { useBoundedCache } from '@/features/timeline/reads/bounded-cache.vm';
import { useDayOverlays } from '@/features/timeline/reads/overlays.vm';
import { usePeriodRead } from '@/features/timeline/reads/reads.vm';
import { useRefresh } from '@/features/timeline/reads/refresh.vm';
import { DAY, HOUR, MINUTE, SECOND } from '@/lib/time/span';
import { CacheProvider } from '@/providers/CacheProvider';
import { useFreshness } from '../../app/useFreshness';
import { daysFrom, periodDataOf, repeated, sample, series } from '../glucose/support';
import { createMemoryHealthStore } from '../support/memory-health-store';

jest.mock('@/features/health/reader.vm', () => ({ useShownHealth: jest.fn() }));
jest.mock('@/features/meals/meals.vm', () => ({ MEAL_QUERIES: 'meals', useMealsBetween: () => ({}) }));

const NOW = Date.parse('2024-04-28T12:00Z');
const TODAY = daysFrom('2024-04-28', 1);
const YESTERDAY = daysFrom('2024-04-27', 1);
const THIS_WEEK = daysFrom('2024-04-22', 7);
const LAST_90_DAYS = daysFrom('2024-01-30', 90);
const MARCH = daysFrom('2024-03-01', 31);

let store;

const pass = (time = SECOND) => act(() => jest.advanceTimersByTimeAsync(time));

/** The days that each glucose read since the last look has asked for. */
const daysRead = () => {
  const calls = store.query.mock.calls.filter(([type]) => type === 'glucose');
  store.query.mockClear();
  return calls.map(([, from, to]) => (to - from) / DAY);
};

const useScreen = (period) => {
  useFreshness();
  useBoundedCache(period);
  const { data, isError, refetch } = usePeriodRead(period);
  return { data, isError, refetch, overlays: useDayOverlays(period.days[0]), cache: useQueryClient(), ...useRefresh() };
};

const open = async (first) => {
  const { result, rerender } = renderHook(useScreen, { initialProps: first, wrapper: CacheProvider });
  await pass();
  const show = async (period) => {
    rerender(period);
    await pass();
    return result.current.data;
  };
  return { shown: () => result.current, show };
};

const returnToApp = async () => {
  act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  await pass();
};

const addLateLow = (period) => store.records.glucose.push(sample(period.days.at(-1).from + 3.1 * HOUR, 48));

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  store = createMemoryHealthStore();
  store.records.glucose = series(NOW - 100 * DAY, repeated(100 * 96, 100), { minutes: 15 });
  jest.spyOn(store, 'query');
  useShownHealth.mockReturnValue({ reader: store, queryKey: [HEALTH_QUERIES, 'store'] });
});

afterEach(() => {
  jest.useRealTimers();
  setTimeZone('UTC');
});

describe('a late reading of 48 becomes the low', () => {
  const PERIODS = Object.entries({ yesterday: YESTERDAY, 'this week': THIS_WEEK, 'last month': MARCH });

  test.each(PERIODS)('of %s on return to the app', async (_, period) => {
    const { shown } = await open(period);
    addLateLow(period);
    await returnToApp();
    expect(shown().data.figures.stats.min).toBe(48);
  });

  test.each(PERIODS)('of %s on a pull, which spins until then', async (_, period) => {
    const { shown } = await open(period);
    addLateLow(period);
    store.pageDelayMs = 1500;
    act(shown().refresh);
    await pass();
    expect([shown().isRefreshing, shown().data.figures.stats.min]).toEqual([true, 100]);
    await pass(10 * SECOND);
    expect([shown().isRefreshing, shown().data.figures.stats.min]).toEqual([false, 48]);
  });

  test('of 90 days within a minute while they are open, by one short read', async () => {
    const { shown } = await open(LAST_90_DAYS);
    expect(daysRead()).toEqual([93]);
    addLateLow(YESTERDAY);
    await pass(MINUTE);
    expect([shown().data.figures.stats.min, daysRead()]).toEqual([48, [4]]);
  });

  test('of a period that was off screen on return, once it is shown again', async () => {
    const { show } = await open(MARCH);
    await show(TODAY);
    addLateLow(MARCH);
    await returnToApp();
    expect((await show(MARCH)).figures.stats.min).toBe(48);
  });

  test('of the week, once the day has shown it', async () => {
    const { show } = await open(THIS_WEEK);
    addLateLow(TODAY);
    await pass(20 * SECOND);
    expect([await show(TODAY), await show(THIS_WEEK)].map(({ figures }) => figures.stats.min)).toEqual([48, 48]);
  });

  test('though it arrives, and the person returns, during the first read', async () => {
    store.pageDelayMs = 5 * SECOND;
    const { shown } = await open(MARCH);
    addLateLow(MARCH);
    await returnToApp();
    await pass(30 * SECOND);
    expect(shown().data.figures.stats.min).toBe(48);
  });

  test('after an import, which resets the health queries', async () => {
    const { shown } = await open(MARCH);
    addLateLow(MARCH);
    void shown().cache.resetQueries({ queryKey: [HEALTH_QUERIES] });
    await pass();
    expect(shown().data.figures.stats.min).toBe(48);
  });
});

describe('while a period is open', () => {
  test('an old one is left alone', async () => {
    await open(MARCH);
    store.query.mockClear();
    await pass(5 * MINUTE);
    expect(store.query).not.toHaveBeenCalled();
  });

  test('a read that finds nothing new changes no object', async () => {
    store.records.steps.push({ start: NOW - HOUR, end: NOW, count: 3000, source: 'Phone' });
    const { shown } = await open(TODAY);
    const { data, overlays } = shown();
    await pass(MINUTE);
    await returnToApp();
    expect(daysRead()).toHaveLength(3);
    expect(shown().data).toBe(data);
    expect(shown().overlays.slots).toBe(overlays.slots);
  });

  test('today turns partial as a silent sensor falls behind', async () => {
    const { shown } = await open(THIS_WEEK);
    const { trace, summaries } = shown().data;
    jest.setSystemTime(NOW + 6 * HOUR);
    await pass(MINUTE);
    expect([summaries.at(-1).partial, shown().data.summaries.at(-1).partial]).toEqual([false, true]);
    expect(shown().data.trace).toBe(trace);
  });

  test('a reading dated ahead is left out until its time', async () => {
    store.records.glucose.push(sample(NOW + 7 * MINUTE, 48));
    const { shown } = await open(THIS_WEEK);
    expect([shown().data.figures.stats.min, shown().data.leftOut.length]).toEqual([100, 1]);
    await pass(3 * MINUTE);
    expect([shown().data.figures.stats.min, shown().data.leftOut.length]).toEqual([48, 0]);
  });

  test("yesterday's late workout and steps arrive within a minute", async () => {
    const { shown } = await open(YESTERDAY);
    const walk = { start: NOW - DAY, end: NOW - DAY + 10 * MINUTE, source: 'Watch' };
    store.records.workout.push({ ...walk, id: 'walk', type: 'walking', energyKcal: null });
    store.records.steps.push({ ...walk, count: 1000 });
    await pass(MINUTE);
    expect([shown().overlays.workouts.length, shown().overlays.slots.length]).toEqual([1, 2]);
  });
});

test('a seven-day workout is there on its last day, once though two apps hold it', async () => {
  const trek = { type: 'hiking', start: NOW - 7 * DAY, end: NOW, energyKcal: null };
  store.records.workout.push({ ...trek, id: 'own', source: 'Watch' }, { ...trek, id: 'copy', source: 'App' });
  expect((await open(TODAY)).shown().overlays.workouts).toHaveLength(1);
});

describe('days are kept', () => {
  const computedAnew = (before, after) =>
    after.summaries.filter((day) => !before.summaries.includes(day)).map(({ date }) => Number(date.slice(8)));

  test('a change of view reads and computes nothing, and a step only the new days', async () => {
    const { shown, show } = await open(MARCH);
    const march = shown().data;
    daysRead();
    expect([computedAnew(march, await show(daysFrom('2024-03-21', 7))), daysRead()]).toEqual([[], []]);
    expect([computedAnew(march, await show(daysFrom('2024-03-28', 7))), daysRead()]).toEqual([[1, 2, 3], [3]]);
  });

  test('a month around a known week takes one read for each side, and has the figures of a single read', async () => {
    const { show } = await open(daysFrom('2024-03-11', 7));
    daysRead();
    const { figures } = await show(MARCH);
    expect([daysRead(), figures]).toEqual([[10, 14], periodDataOf(store.records.glucose, MARCH).figures]);
  });

  test('a late reading replaces only the days that it could bear on', async () => {
    const { shown } = await open(MARCH);
    const before = shown().data;
    addLateLow(daysFrom('2024-03-15', 1));
    await returnToApp();
    expect(computedAnew(before, shown().data)).toEqual([13, 14, 15, 16]);
  });

  test('but not over a change of time zone', async () => {
    addLateLow(daysFrom('2024-03-15', 1));
    const { show } = await open(MARCH);
    setTimeZone('America/New_York');
    const { summaries } = await show(daysFrom('2024-03-01', 31));
    expect(summaries.filter(({ lowMarks }) => lowMarks).map(({ date }) => date)).toEqual(['2024-03-14']);
  });

  test('but a failed read is not', async () => {
    store.failingReads = ['glucose'];
    const { shown } = await open(MARCH);
    expect(shown().isError).toBe(true);
    store.failingReads = [];
    void shown().refetch();
    await pass();
    expect(shown().data.summaries).toHaveLength(31);
  });

  test('but not without end: after paging through years the cache is no larger, and the start is read again', async () => {
    const { shown, show } = await open(MARCH);
    const sizes = [];
    for (let month = 1; month <= 24; month++) {
      await show(daysFrom(new Date(MARCH.from - month * 30 * DAY).toISOString().slice(0, 10), 30));
      sizes.push(shown().cache.getQueryCache().getAll().length);
    }
    daysRead();
    await show(MARCH);
    expect([sizes.at(-1), daysRead()]).toEqual([sizes[8], [34]]);
  });
});
