import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openHealthStore } from '@/features/health/health.platform';
import { useTimelineStore } from '@/features/timeline/timeline.store';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import { GlucoseApp } from '../../app/GlucoseApp';
import { createMemoryHealthStore } from '../support/memory-health-store';

jest.mock('@/features/health/health.platform', () => ({ openHealthStore: jest.fn() }));

const MONDAY = Date.parse('2024-01-22');
const PATIENT = { timeout: 20_000 };
const EMPTY = 'No glucose data in this period.';

// Replies also reach neighbouring periods, which no assertion waits for.
notifyManager.setNotifyFunction((notify) => void act(notify));

let store;

const launch = async () => {
  render(<GlucoseApp />);
  fireEvent.press(await screen.findByTestId('onboarding-continue', {}, PATIENT));
  await screen.findByTestId('period-title', {}, PATIENT);
};
const average = () => screen.getByTestId('stat-average');
const expectAverage = (figure) => waitFor(() => expect(average()).toHaveTextContent(figure), PATIENT);
const press = (handle) => fireEvent.press(screen.getByTestId(handle));

/** Holds every glucose read until the test answers it. */
const holdReads = () => {
  const held = [];
  const { query } = store;
  store.query = async (type, from, to) => {
    if (type === 'glucose') await new Promise((resolve) => held.push(() => act(async () => resolve())));
    return query(type, from, to);
  };
  return held;
};

beforeEach(async () => {
  store = createMemoryHealthStore();
  openHealthStore.mockResolvedValue(store);
  const noon = (day, mgdl) =>
    [0, 5, 10].map((minute) => ({ type: 'glucose', time: day + 12 * HOUR + minute * MINUTE, mgdl, source: 'Sensor' }));
  await store.writeBatch([...noon(MONDAY - DAY, 90), ...noon(MONDAY, 120)]);
  useTimelineStore.getState().showDay('2024-01-22');
});

test('loading claims nothing, and only an empty reply says that there is no data', async () => {
  useTimelineStore.getState().showDay('2024-01-10');
  const held = holdReads();
  await launch();
  expect(screen.getByTestId('timeline-loading')).toBeVisible();
  expect(screen.queryByText(EMPTY)).toBeNull();
  expect(average()).toHaveTextContent('…');
  await held[0]();
  await expectAverage('—');
  expect(screen.getByText(EMPTY)).toBeVisible();
});

test('a failed read is an error with Retry, not an empty day', async () => {
  store.failingReads = ['glucose'];
  await launch();
  expect(await screen.findByTestId('timeline-error', {}, PATIENT)).toHaveTextContent(/locked/);
  expect(screen.queryByText(EMPTY)).toBeNull();
  store.failingReads = [];
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await expectAverage('120');
});

test('a slow reply never shows under a newer date', async () => {
  const held = holdReads();
  await launch();
  press('period-previous');
  await waitFor(() => expect(held).toHaveLength(2));
  await held[0]();
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  expect(screen.getByTestId('period-title')).toHaveTextContent('Sun 21 Jan 2024');
  expect(average()).toHaveTextContent('…');
  await held[1]();
  await expectAverage('90');
});

test('a failed steps read is reported, and leaves the curve', async () => {
  store.failingReads = ['steps'];
  await launch();
  expect(await screen.findByText('Could not read steps.', {}, PATIENT)).toBeVisible();
  expect(screen.getAllByTestId('curve-run', { includeHiddenElements: true })).toHaveLength(1);
});
