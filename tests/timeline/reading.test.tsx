import { figure, launch, marks, NOW, press, pressButton, rest, returnToApp, today } from '../phone/support/app';
import { act, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { RefreshControl } from 'react-native';
import { Path } from 'react-native-svg';
import { openHealthStore } from '@/features/health/health.platform';
import { DAY, HOUR, MINUTE, SECOND } from '@/lib/time/span';
import { SIDE_INKS } from '@/ui-kit/inks';
import { repeated, sample, series, throughMmol } from '../glucose/support';
import { createMemoryHealthStore } from '../support/memory-health-store';

jest.mock('@/features/health/health.platform', () => ({ openHealthStore: jest.fn() }));

const MIDNIGHT = today('00:00');
const TEN = today('10:00');
const EMPTY = 'No glucose data in this period.';

let store;

beforeEach(() => {
  store = createMemoryHealthStore();
  openHealthStore.mockResolvedValue(store);
});

const launchWith = (...lists) => {
  store.records.glucose = lists.flat();
  return launch();
};

const figures = (...names) => names.map((name) => figure(name).props.children);
const drawn = () => ({ lines: marks('curve-run').length, dots: marks('meter-dot').length });

describe('a read', () => {
  const TWO_DAYS = [...series(TEN - DAY, repeated(3, 90)), ...series(TEN, repeated(3, 120))];

  /** Holds every read of one type until the test answers it. */
  const holdReads = (heldType = 'glucose') => {
    const held = [];
    const { query } = store;
    store.query = async (type, from, to) => {
      if (type === heldType) await new Promise((resolve) => held.push(resolve));
      return query(type, from, to);
    };
    return () => {
      held.shift()();
      return rest();
    };
  };

  test('under way claims nothing, and only an empty reply says that there is no data', async () => {
    const answer = holdReads();
    await launch();
    expect([marks('timeline-loading').length, screen.queryByText(EMPTY), ...figures('average')]).toEqual([
      1,
      null,
      '…',
    ]);
    await answer();
    expect(figures('average')).toEqual(['—']);
    expect(screen.getByText(EMPTY)).toBeVisible();
  });

  test('that fails is an error with Retry, not an empty day, and is not repeated unasked', async () => {
    store.failingReads = ['glucose'];
    const query = jest.spyOn(store, 'query');
    await launchWith(TWO_DAYS);
    expect(screen.getByTestId('timeline-error')).toHaveTextContent(/could not be read/);
    expect([screen.queryByText(EMPTY), query.mock.calls.filter(([type]) => type === 'glucose').length]).toEqual([
      null,
      1,
    ]);
    store.failingReads = [];
    await pressButton('Retry');
    expect(figures('average')).toEqual(['120']);
  });

  test('that is slow never shows under a newer date', async () => {
    const answer = holdReads();
    await launchWith(TWO_DAYS);
    await press('period-previous');
    await answer();
    expect(figures('average')).toEqual(['…']);
    await answer();
    expect(figures('average')).toEqual(['90']);
  });

  test('of glucose comes first, and the curve does not wait for slow steps, though the list does', async () => {
    const answer = holdReads('steps');
    const query = jest.spyOn(store, 'query');
    await launchWith(TWO_DAYS);
    expect([query.mock.calls[0][0], drawn().lines, marks('day-list').length]).toEqual(['glucose', 1, 0]);
    await answer();
    expect(marks('day-list')).toHaveLength(1);
  });

  test('of steps that fails is reported, and leaves the curve', async () => {
    store.failingReads = ['steps'];
    await launchWith(TWO_DAYS);
    expect(screen.getByText('Could not read steps.')).toBeVisible();
    expect(drawn().lines).toBe(1);
  });

  test('on return, on a pull and after a minute each bring a late low to Week', async () => {
    await launchWith(TWO_DAYS);
    await press('view-week');
    const pull = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    const wait = () => act(() => jest.advanceTimersByTimeAsync(MINUTE));
    for (const [index, cause] of [returnToApp, pull, wait].entries()) {
      store.records.glucose.push(sample(TEN - DAY + (index + 1) * HOUR, 48 - index));
      await cause();
      await rest();
      expect(figures('low')).toEqual([String(48 - index)]);
    }
  });
});

describe('the timeline shows', () => {
  const FOUR = [100, 110, 120, 130];

  test('two sensors at 100 and 200, 20 s apart, as two lines and 50% in band', async () => {
    await launchWith(
      series(MIDNIGHT, repeated(144, 100)),
      series(MIDNIGHT + 20 * SECOND, repeated(144, 200), { source: 'Other' }),
    );
    expect([drawn().lines, ...figures('in-band')]).toEqual([2, '50']);
  });

  test('pricks of 55, 68 and 95, 15 minutes apart, as three dots', async () => {
    await launchWith(series(TEN, [55, 68, 95], { minutes: 15 }));
    expect(drawn()).toEqual({ lines: 0, dots: 3 });
    expect(marks('reading-row')[0]).toHaveTextContent(/55 at 10:00.*single reading/);
  });

  test("two readings after a long gap as a line, and a prick of 118 beside the sensor's 118 as a dot", async () => {
    await launchWith(
      series(TEN, [110, 118, 120]),
      series(today('12:10'), [130, 135]),
      sample(TEN + 320 * SECOND, 118, 'Meter'),
    );
    expect(drawn()).toEqual({ lines: 2, dots: 1 });
  });

  test('late copies, rounded copies and repeats once', async () => {
    await launchWith(
      series(TEN, FOUR),
      series(TEN + 12 * SECOND, FOUR),
      series(TEN + 2 * MINUTE, FOUR, { source: 'Late' }),
      series(TEN, FOUR.map(throughMmol), { source: 'Rounded' }),
    );
    expect([drawn(), figures('count', 'average')]).toEqual([{ lines: 1, dots: 0 }, ['4', '115']]);
  });

  test('no mark or figure for 4.7, 2800 or a reading in the future, and says so', async () => {
    await launchWith(series(TEN, [100, 4.7, 126, 2800], { minutes: 60 }), sample(NOW + HOUR, 90, 'Meter'));
    expect([drawn().dots, ...figures('average', 'low', 'high')]).toEqual([2, '113', '100', '126']);
    await pressButton(/3 readings left out/);
    for (const line of [/11:00 · 4.7 mg\/dL · Sensor/, /13:00 · 2800 mg\/dL · Sensor/, /21:00 · 90 mg\/dL · Meter/]) {
      expect(screen.getByText(line)).toBeVisible();
    }
  });

  test("five pricks over 200, and 3 minutes of yesterday's sensor, as 0 of 5", async () => {
    await launchWith(
      series(MIDNIGHT - 12 * MINUTE, repeated(3, 100)),
      series(TEN, repeated(5, 220), { minutes: 120, source: 'Meter' }),
    );
    expect(marks('figures-card')[0]).toHaveTextContent(/0 of 5 in 70–180/);
    expect(marks('figures-card')[0]).not.toHaveTextContent(/%/);
  });

  test('181 and 69.4 as 10.1 and 3.8 mmol/L', async () => {
    await launchWith(series(TEN, [181, 120, 69.4]));
    await press('unit-toggle');
    expect(figures('high', 'low')).toEqual(['10.1', '3.8']);
  });

  test("flat lines at exactly 70 and 180 wholly in the band's colour", async () => {
    await launchWith(series(TEN, repeated(12, 70)), series(today('14:00'), repeated(12, 180)));
    const paths = screen.UNSAFE_getAllByType(Path).map(({ props }) => props);
    const runs = paths.filter(({ testID }) => testID === 'curve-run');
    expect(runs.map(({ stroke }) => stroke)).toEqual([SIDE_INKS.in, SIDE_INKS.in]);
    expect(paths.filter((path) => [SIDE_INKS.below, SIDE_INKS.above].includes(path.stroke))).toEqual([]);
    expect(figures('in-band')).toEqual(['100']);
  });

  test("Dexcom's 39 and 401 as <40 and >400", async () => {
    await launchWith(series(TEN, [39, 200, 401], { source: 'Dexcom G7' }));
    expect(figures('low', 'high')).toEqual(['<40', '>400']);
    for (const view of ['view-day', 'view-week', 'view-month']) {
      await press(view);
      expect(screen.queryAllByText(/\b(39|401)\b/, { includeHiddenElements: true })).toEqual([]);
    }
  });

  test('a walk from phone and watch once, and a workout from two apps as one band', async () => {
    const byMinute = range(TEN, TEN + 10 * MINUTE, MINUTE).map((start) => ({
      start,
      end: start + MINUTE,
      count: 120,
      source: 'Watch',
    }));
    store.records.steps = [{ start: TEN, end: TEN + HOUR, count: 1200, source: 'Phone' }, ...byMinute];
    store.records.workout = [
      { id: 'own', type: 'running', start: today('18:00'), end: today('18:40'), energyKcal: 300, source: 'Watch' },
      { id: 'copy', type: 'running', start: today('18:03'), end: today('18:41'), energyKcal: null, source: 'App' },
    ];
    await launchWith(series(TEN, FOUR));
    expect(marks('steps-total')[0]).toHaveTextContent(/1,200 steps/);
    expect(marks('workout-band')).toHaveLength(1);
  });

  test('a three-day workout on each day that it touches', async () => {
    store.records.workout = [
      { id: 'trek', type: 'hiking', start: TEN - 3 * DAY, end: TEN, energyKcal: null, source: 'Watch' },
    ];
    await launchWith(series(TEN, FOUR));
    const bands = [marks('workout-band').length];
    while (bands.length < 5) {
      await press('period-previous');
      bands.push(marks('workout-band').length);
    }
    expect(bands).toEqual([1, 1, 1, 1, 0]);
  });

  test('today as a whole day so far in Week, where as many hours of yesterday are partial', async () => {
    jest.setSystemTime(today('12:00'));
    await launchWith(series(MIDNIGHT - DAY, repeated(144, 100)), series(MIDNIGHT, repeated(144, 100)));
    await press('view-week');
    expect(marks('day-row-2024-01-23')[0]).toHaveTextContent(/50% coverage/);
    expect(marks('day-row-2024-01-24')[0]).not.toHaveTextContent(/coverage/);
  });
});
