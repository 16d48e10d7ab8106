import { dayEvents } from '@/features/timeline/views/day/list/day-events';
import { nightBefore } from '@/features/timeline/zoom';
import { dayOf } from '@/lib/time/calendar';
import { HOUR } from '@/lib/time/span';
import { AMERICAN, at, between, BRITISH, repeated, series, traceOf } from '../glucose/support';
import { dayContent, displayOf, meal, PHONE, plainly, workout } from './support/charts';
import { LEVEL_DAY, METER_DAY } from './support/days';

const eventsOf = (trace, options = {}) => {
  const content = dayContent(trace, options);
  return dayEvents(content, options.span ?? content.day, displayOf(options.look));
};
const rowsOf = (...args) =>
  eventsOf(...args).map(({ time, title, detail }) => plainly([time, title, detail].join(' | ')));

/** Days of readings at 100, but for these from `start` on. */
const levelBut = (start, values) =>
  traceOf(series(start - 36 * HOUR, [...repeated(432, 100), ...values, ...repeated(432, 100)]));

afterEach(() => setTimeZone('UTC'));

describe('a stretch', () => {
  const overMidnight = levelBut(at('23:40'), [65, 64, 63, 62, 61, 60, 61, 62, 63, 64]);

  test('65, 50, 72, 66, 80, 85, 90 is one row of 15 min, framed with 30 min on each side', () => {
    const trace = levelBut(at('10:00'), [65, 50, 72, 66, 80, 85, 90]);
    expect(rowsOf(trace)).toEqual(['10:00 | Below 70 for 15 min | Lowest 50 · until 10:20']);
    expect(eventsOf(trace)[0].framing[0]).toEqual(between('09:30', '10:50'));
  });

  test('23:40–00:30 is 20 min on one day, 30 on the next, and 50 in the night', () => {
    const day = dayOf('2024-01-23');
    expect([{}, { day }, { day, span: nightBefore(day.date) }].flatMap((shown) => rowsOf(overMidnight, shown))).toEqual(
      [
        expect.stringMatching(/^23:40 \| Below 70 for 20 min \| Lowest 62 · goes on/),
        '00:00 | Below 70 for 30 min | Lowest 60 · until 00:30 · began earlier',
        '23:40 | Below 70 for 50 min | Lowest 60 · until 00:30',
      ],
    );
  });

  test('across a clock change has its true length, and its times name their pass', () => {
    setTimeZone('Europe/London');
    const look = { ...PHONE, locale: { ...BRITISH, zone: 'Europe/London' } };
    const trace = levelBut(Date.parse('2026-10-25T00:30Z'), repeated(12, 60));
    expect(rowsOf(trace, { look, day: dayOf('2026-10-25'), span: nightBefore('2026-10-25') })).toEqual([
      '01:30 BST | Below 70 for 1 h | Lowest 60 · until 01:30 GMT',
    ]);
  });

  test('follows the unit and the clock, and is one sentence for a screen reader', () => {
    const [row] = eventsOf(levelBut(at('13:00'), repeated(15, 270)), { look: { unit: 'mmol/L', locale: AMERICAN } });
    expect(plainly(row.sentence)).toBe('1:00 PM, Above 10.0 for 1 h 15 min, Highest 15.0, until 2:15 PM.');
  });

  test('below differs from one above by its shape', () => {
    const rows = eventsOf(levelBut(at('10:00'), [60, 200]));
    expect(rows.map(({ glyph }) => glyph)).toEqual(['caret-down', 'caret-up']);
  });
});

describe('a meal', () => {
  const trace = levelBut(at('12:00'), [141, ...repeated(11, 150), 179, ...repeated(11, 160), 152]);
  const meals = [meal(at('12:00'), 'Porridge', 62.5)];

  test('has the glucose before, the highest and that at 2 h, and is framed from 30 min before to 5 h after', () => {
    expect(rowsOf(trace, { meals })).toEqual(['12:00 | Porridge · 62.5 g | 141 before · highest 179 · 152 at 2 h']);
    expect(eventsOf(trace, { meals })[0].framing[0]).toEqual(between('11:30', '17:00'));
  });

  test('says "so far" until 3 h have passed, and gives a dash for what is missing', () => {
    const soFar = traceOf(series(at('00:00'), [...repeated(144, 100), 141, 150, 160]));
    expect(rowsOf(soFar, { meals, now: at('12:12') })).toEqual([
      '12:00 | Porridge · 62.5 g | 141 before · highest 160 so far · — at 2 h',
    ]);
    expect(rowsOf(traceOf(), { meals })).toEqual(['12:00 | Porridge · 62.5 g | — before · highest — · — at 2 h']);
  });

  test.each([
    ['Lentil soup,\n with bread and some cheese', null, 'Lentil soup, with bread and…'],
    ['🍎'.repeat(40), null, expect.stringMatching(/^🍎{20,30}…$/u)],
    [' ', 0, 'Meal · 0 g'],
  ])('is named by the first words of its note, case %#', (note, carbs, title) => {
    expect(plainly(eventsOf(traceOf(), { meals: [meal(at('12:00'), note, carbs)] })[0].title)).toEqual(title);
  });
});

test('a workout has the glucose at its start and end, its lowest and its energy', () => {
  const trace = levelBut(at('17:00'), [119, 110, 100, 95, 90, 85, 83, 76]);
  const workouts = [workout(at('17:00'), at('17:30'))];
  expect(rowsOf(trace, { workouts })).toEqual([
    '17:00 | Walking · 30 min | 119 at start · 83 at end · lowest 76 · 140 kcal',
  ]);
  expect(eventsOf(trace, { workouts })[0].framing[0]).toEqual(between('16:45', '17:45'));
});

test("a meter's day lists each reading with its time, and no stretch or gap", () => {
  expect(eventsOf(METER_DAY).map(({ title, kind }) => [plainly(title), kind])).toEqual([
    ['104 at 07:30', 'in'],
    ['180 at 11:00', 'in'],
    ['62 at 14:10', 'below'],
    ['70 at 14:25', 'in'],
    ['133 at 21:45', 'in'],
  ]);
});

test("a sensor's day lists its long gap and its finger-prick, in time order, and only within the span", () => {
  const titles = (span) => eventsOf(LEVEL_DAY, { span, meals: [meal(at('16:00'))] }).map(({ title }) => plainly(title));
  expect(titles()).toEqual(['No sensor data for 3 h', 'Meal', '112 at 18:02']);
  expect(titles(between('14:00', '17:00'))).toEqual(['No sensor data for 1 h', 'Meal']);
});
