import { sheets } from './support/sheets';
import { figure, launch, marks, press, pressBack, pressButton, rest, returnToApp, today } from './support/app';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DAY, MINUTE } from '@/lib/time/span';
import { csv } from '../exchange/support';
import { phone as photoLibrary } from '../photos/fake-media-library';
import { answerAlert, dismissAlert, openAlert } from '../support/alerts';
import { cornerOf } from '../timeline/support/screen';
import { health } from './support/health';
import { phoneFaults } from './support/phone-faults';

const isIos = Platform.OS === 'ios';
const shown = (testID) => screen.queryByTestId(testID) !== null;

const perform = (gesture, ...events) => {
  fireGestureHandler(
    getByGestureTestId(gesture),
    events.map((event) => ({ ...event, state: State.ACTIVE })),
  );
  return rest();
};

beforeEach(async () => {
  [101, 112, 123, 134, 145].forEach((mgdl, index) => health.addReading(today('08:00') + 5 * index * MINUTE, mgdl));
  await launch();
});

describe('sharing the chart', () => {
  test('hands the share sheet a solid PNG of the date, the figures and the curve', async () => {
    const curve = marks('curve-run')[0].props.d;
    let held;
    sheets.onCapture = (view) => {
      const says = (text) => within(view).queryAllByText(text, { includeHiddenElements: true }).length > 0;
      held = { date: says(/24 Jan/), average: says('123'), curve: view.findAllByProps({ d: curve }).length > 0 };
    };
    await press('share-chart');
    expect(held).toEqual({ date: true, average: true, curve: true });
    expect(sheets.shared).toEqual([{ name: 'glucose-day-2024-01-24.png', text: 'solid png', mimeType: 'image/png' }]);
  });

  test('says when the capture fails, and can be tried again', async () => {
    sheets.onCapture = jest.fn().mockImplementationOnce(() => {
      throw new Error('Failed to snapshot view tag');
    });
    await press('share-chart');
    expect(screen.getByText(/The chart could not be shared/)).toBeVisible();
    expect(sheets.shared).toEqual([]);
    await press('share-chart');
    expect(sheets.shared).toHaveLength(1);
  });
});

test('a closed document picker changes nothing, a picked file imports, and an export reaches the sheet', async () => {
  await press('open-exchange');
  await press('import-pick');
  expect([sheets.pickersOpened, shown('import-error'), shown('import-confirm')]).toEqual([1, false, false]);

  sheets.choice = csv('glucose,2024-01-24T15:00:00Z,,222,mg/dL,,Meter');
  await press('import-pick');
  expect(screen.getByTestId('import-new')).toHaveTextContent('1');
  await press('import-confirm');
  expect(phoneFaults()).toEqual([]);
  await press('import-done');
  expect(figure('high')).toHaveTextContent('222');

  await press('open-exchange');
  await press('export-all');
  await press('export-run');
  expect(sheets.shared).toMatchObject([{ mimeType: 'text/csv', text: expect.stringContaining(',222,mg/dL,,Meter') }]);
  expect(phoneFaults()).toEqual([]);
});

test('a closed photo picker adds nothing, and chosen photos become meals that point into the library', async () => {
  const ids = ['13:00', '08:10'].map((clock) => photoLibrary.add(today(clock)));
  await press('open-gallery');
  await press('open-bulk-add');
  await press('bulk-choose');
  if (!isIos) await pressBack();
  expect([shown('bulk-choose'), shown('photo')]).toEqual([true, false]);

  sheets.choice = ids;
  await press('bulk-choose');
  if (!isIos) {
    for (const index of [0, 1]) fireEvent.press(screen.getAllByTestId('photo-option')[index]);
    await press('photo-grid-confirm');
  }
  await press('bulk-confirm');
  expect(screen.getAllByTestId('photo').map(({ props }) => props.source[0].uri)).toEqual(ids);
  // Android's picker names no asset, so the app's own grid takes its place.
  expect(sheets.pickersOpened).toBe(isIos ? 2 : 0);
});

test("the week starts on the phone's first weekday, also when that is changed", async () => {
  health.addReading(Date.parse('2024-01-21T12:00:00Z'), 250);
  await press('view-week');
  expect(screen.getByTestId('period-title')).toHaveTextContent(/22\D+28 Jan/);
  expect(figure('high')).toHaveTextContent('145');

  const calendars = jest.spyOn(jest.requireMock('expo-localization'), 'getCalendars');
  calendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: true, timeZone: 'UTC' }]);
  await returnToApp();
  calendars.mockRestore();
  expect(screen.getByTestId('period-title')).toHaveTextContent(/21\D+27 Jan/);
  expect(figure('high')).toHaveTextContent('250');
});

test('a screen reader hears the new period and the error of a field, and nothing at launch', async () => {
  const heard = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);
  expect(heard()).toEqual([]);
  await press('period-previous');
  expect(heard()).toEqual([expect.stringContaining('23 Jan')]);
  await pressButton('Add meal');
  fireEvent.changeText(screen.getByTestId('meal-carbs'), '900');
  await press('meal-save');
  expect(heard()).toContainEqual(expect.stringContaining('500'));
});

test('a day that waited beside the chart takes gestures once it is swiped to', async () => {
  await perform('pan', { translationX: 0 }, { translationX: 400 });
  expect(screen.getByTestId('period-title')).toHaveTextContent(/23 Jan/);
  await perform('double-tap', { x: 200, y: 100 });
  expect(screen.getByTestId('period-subtitle')).toHaveTextContent(/\d\d:\d\d–\d\d:\d\d/);
  expect(phoneFaults()).toEqual([]);
});

test.each([
  ['a long swipe whose velocity is reported the wrong way', [0, 200, 400], -9000, /23 Jan/],
  ['a long swipe that is flicked back', [0, 400, 380], -9000, /Today/],
  ['a short flick', [0, 20, 40], 9000, /23 Jan/],
])('%s leaves the page where the finger sent it', async (_, moves, velocityX, title) => {
  await perform('pan', ...moves.map((translationX) => ({ translationX, velocityX })));
  expect(screen.getByTestId('period-title')).toHaveTextContent(title);
});

test("a holding finger's ring stands on the reading that its words name", async () => {
  const { x, y, width, height } = marks('reference-band')[0].props;
  const over = (clock) => ({ x: x + (width * (today(clock) - today('00:00'))) / DAY, y: 0 });
  const { onStart, onUpdate, onEnd } = getByGestureTestId('hold').handlers;
  for (const [move, clock, mgdl] of [
    [onStart, '08:00', 101],
    [onUpdate, '08:15', 134],
    [onEnd, '08:15', 134],
  ]) {
    act(() => move(over(clock)));
    await rest();
    expect(screen.getByTestId('chart-readout')).toHaveTextContent(new RegExp(`^${clock} · ${mgdl} `));
    const { jestAnimatedStyle, style } = screen.getByTestId('chart-ring').props;
    expect((jestAnimatedStyle?.value ?? StyleSheet.flatten(style)).transform).toEqual([
      { translateX: expect.closeTo(over(clock).x) },
      { translateY: expect.closeTo(y + (height * (180 - mgdl)) / 110) },
    ]);
    expect(phoneFaults()).toEqual([]);
  }
});

test("a tap on a marker's rim opens that meal, and not the reading beneath it", async () => {
  health.addReading(today('12:00'), 20);
  photoLibrary.reset({ access: 'limited' }).add(today('12:00'));
  await returnToApp();
  const toMeal = ['open-gallery', 'open-bulk-add', 'bulk-choose', 'photo-option', 'photo-grid-confirm', 'bulk-confirm'];
  for (const testID of [...toMeal, 'page-back']) await press(testID);

  const { x, y } = cornerOf(marks('meal-marker')[0]);
  await perform('tap', { x: x + 3, y: y + 22 });
  expect(screen.getByRole('heading', { name: 'Edit meal' })).toBeOnTheScreen();
  await press('page-back');
  expect(shown('period-title')).toBe(true);
});

if (!isIos) {
  describe('the Back button', () => {
    test('closes a screen, then returns from a day to its month, and only then leaves the app', async () => {
      await press('view-month');
      await pressButton(/^Open day/);
      await press('open-settings');
      await pressBack();
      expect([shown('period-title'), marks('curve-run').length]).toEqual([true, 1]);
      expect(await pressBack()).toBe(true);
      expect(marks(/month-bar/)).toHaveLength(1);
      expect(await pressBack()).toBe(false);
    });

    test('asks before it drops a typed note, and keeps it when the question is dismissed', async () => {
      await pressButton('Add meal');
      fireEvent.changeText(screen.getByTestId('meal-note'), 'Porridge');
      await pressBack();
      expect(openAlert().title).toBe('Discard your changes?');
      await dismissAlert();
      expect(screen.getByTestId('meal-note')).toHaveDisplayValue('Porridge');
      await pressBack();
      await answerAlert('Discard');
      expect([shown('meal-note'), shown('period-title')]).toEqual([false, true]);
    });
  });
}
