import { shuffler, sum } from 'd3-array';
import * as fc from 'fast-check';
import { marksOf } from '@/features/glucose/rules/day-marks';
import { summariseDay } from '@/features/glucose/rules/day-summary';
import { figuresOf } from '@/features/glucose/rules/figures';
import { longStretchesBelow } from '@/features/glucose/rules/many-days';
import { stretchesIn } from '@/features/glucose/rules/stretches';
import { buildTrace } from '@/features/glucose/rules/trace';
import { DAY, HOUR, MINUTE, SECOND } from '@/lib/time/span';
import { at, daysFrom, inTimeOrder, periodDataOf, sample, throughMmol, untidySamples } from './support';

const EVENING = at('18:00');
const WEEK = daysFrom('2024-01-22', 7);
const MONTH = daysFrom('2024-01-01', 31);

const anyRandom = fc.integer({ min: 1, max: 2 ** 31 - 2 }).map((seed) => () => {
  let state = seed;
  return () => (state = (state * 48271) % (2 ** 31 - 1)) / (2 ** 31 - 1);
});

/** A sensor that wanders through every zone for up to some days, with jitter, missed readings and gaps. */
const wornSensor = (source, longest = 2 * DAY) =>
  fc
    .tuple(anyRandom, fc.constantFrom(1, 5, 5, 15), fc.nat(DAY), fc.integer({ min: 2 * HOUR, max: longest }))
    .map(([seeded, minutes, delay, length]) => {
      const random = seeded();
      const samples = [];
      for (let time = 0, mgdl = 40 + Math.round(200 * random()); time < length; time += minutes * MINUTE) {
        mgdl = Math.min(300, Math.max(40, mgdl + Math.round((random() - 0.5) * 6 * minutes)));
        samples.push(sample(EVENING + delay + time + Math.floor(5 * random()) * SECOND, mgdl, source));
        if (samples.length > 8 && random() < 0.02) time += minutes * MINUTE * Math.ceil(12 * random());
      }
      return samples;
    });

const pricks = fc
  .array(fc.integer({ min: 40, max: 300 }), { maxLength: 12 })
  .map((values) => values.map((mgdl, index) => sample(EVENING + index * 179.7 * MINUTE, mgdl, 'Meter')));

const together = (...lists) => fc.tuple(...lists).map((drawn) => inTimeOrder(...drawn));
const tidyStore = together(wornSensor('Sensor'), pricks);

const copyOf = (samples, source, seconds, change = (mgdl) => mgdl) =>
  samples.map((one) => sample(one.time + seconds * SECOND, change(one.mgdl, one.time), source ?? one.source));

/** Two sensors, and an app that copies one of them for some hours and then goes its own way for as many. */
const busyStore = fc
  .tuple(wornSensor('Sensor', 5 * DAY), wornSensor('Other'), pricks, fc.integer({ min: 3, max: 30 }), fc.nat(150))
  .map(([sensor, other, dots, hours, seconds]) => {
    const onAndOff = (mgdl, time) => mgdl + 30 * (Math.floor(time / (hours * HOUR)) % 2);
    return inTimeOrder(sensor, other, dots, copyOf(sensor, 'Copy', seconds, onAndOff));
  });

const anyStore = fc.oneof(busyStore, untidySamples(EVENING, 500));

const rounded = (value) => JSON.parse(JSON.stringify(value, (_, part) => (part?.toFixed ? +part.toFixed(3) : part)));

const shownOfDay = (day) => {
  const { trace, asOf, ...figures } = day;
  return rounded({ ...figures, marks: marksOf(day).join(), stretches: stretchesIn(trace, day, asOf) });
};

const shownOf = (samples) => {
  const trace = buildTrace(samples, Infinity);
  const days = WEEK.days.flatMap((day) => summariseDay(trace, day, Infinity) ?? []);
  return { days: days.map(shownOfDay), lines: trace.runs().map((run) => run.map(({ id }) => id).join()) };
};

const holds = (...arbitrariesAndCheck) => fc.assert(fc.property(...arbitrariesAndCheck), { numRuns: 40 });

describe('the figures do not change when the samples are', () => {
  test('shuffled', () => {
    holds(anyStore, anyRandom, (samples, seeded) => {
      expect(shownOf(shuffler(seeded())([...samples]))).toEqual(shownOf(samples));
    });
  });

  test('mirrored by one or two apps, late or rounded', () => {
    const anyMirror = fc.tuple(fc.constantFrom(0, 20, 120, 150), fc.boolean());
    holds(
      tidyStore,
      fc.subarray(['App', 'Tool'], { minLength: 1 }),
      anyMirror,
      anyMirror,
      (samples, apps, ...mirrors) => {
        const copies = apps.map((app, index) => {
          const [seconds, isRounded] = mirrors[index];
          return copyOf(samples, app, seconds, isRounded ? throughMmol : undefined).map((copy, at) => ({
            ...copy,
            kindHint: samples[at].source === 'Meter' ? 'meter' : null,
          }));
        });
        // An exact copy cannot be told from its original, so only times and values are compared.
        const nameless = (all) => JSON.stringify(shownOf(all)).replace(/App|Tool|Sensor|Meter|"flagged":\w+/g, '');
        expect(nameless(inTimeOrder(samples, ...copies))).toBe(nameless(samples));
      },
    );
  });

  test('each stored again, seconds later', () => {
    holds(busyStore, fc.nat(30), (samples, seconds) => {
      expect(shownOf(inTimeOrder(samples, copyOf(samples, null, seconds)))).toEqual(shownOf(samples));
    });
  });

  test('all stored twice', () => {
    holds(anyStore, (samples) => {
      expect(shownOf([...samples, ...samples])).toEqual(shownOf(samples));
    });
  });
});

test('a mirror makes up for exactly the readings that its original lacks', () => {
  holds(wornSensor('Sensor'), fc.constantFrom('App', 'Tool'), fc.nat(150), (samples, app, seconds) => {
    const withHoles = samples.filter((_, index) => index % 20 < 15);
    const { readings } = buildTrace(inTimeOrder(withHoles, copyOf(samples, app, seconds)), Infinity);
    expect(readings).toHaveLength(samples.length);
  });
});

test('a day has the same figures in Day, Week and Month', () => {
  holds(anyStore, (samples) => {
    const daysOf = (period) =>
      periodDataOf(samples, period)
        .summaries.filter(({ to }) => to <= WEEK.to)
        .map(shownOfDay);
    const inMonth = daysOf(MONTH);
    expect(daysOf(WEEK)).toEqual(inMonth);
    expect(WEEK.days.flatMap(({ date }) => daysOf(daysFrom(date, 1)))).toEqual(inMonth);
  });
});

test("a period's figures, joined from its days, are those of its whole span", () => {
  holds(anyStore, fc.nat(4 * DAY), (samples, elapsed) => {
    const now = EVENING + elapsed;
    const { trace, figures } = periodDataOf(samples, WEEK, now);
    expect(rounded(figures)).toEqual(rounded(figuresOf(trace, WEEK, now)));
    expect(figures?.shares.coverage ?? 0).toBeLessThanOrEqual(1);
  });
});

test('long stretches below, counted day by day, are those of the whole span', () => {
  holds(tidyStore, fc.constantFrom(WEEK, daysFrom('2024-01-23', 1)), (samples, period) => {
    const { trace, summaries } = periodDataOf(samples, period);
    const isLongLow = ({ side, duration }) => side === 'below' && duration >= 15 * MINUTE;
    expect(longStretchesBelow(summaries, period)).toBe(stretchesIn(trace, period, Infinity).filter(isLongLow).length);
  });
});

test("with one sensor, a span's stretches add up to its time below and above", () => {
  holds(tidyStore, fc.nat(DAY), fc.nat(2 * DAY), fc.nat(4 * DAY), (samples, start, length, elapsed) => {
    const [span, now] = [{ from: EVENING + start, to: EVENING + start + length }, EVENING + elapsed];
    const trace = buildTrace(samples, now);
    const shares = figuresOf(trace, span, now)?.shares;
    fc.pre(shares?.basis === 'time');
    const timeOn = (side) => sum(stretchesIn(trace, span, now), (one) => (one.side === side ? one.duration : 0));
    expect(shares.sides).toMatchObject({ below: timeOn('below'), above: timeOn('above') });
  });
});

test('every reading is a dot or on one line, in time order, and no line spans over 20 minutes', () => {
  holds(anyStore, (samples) => {
    const trace = buildTrace(samples, Infinity);
    const drawn = [...trace.dots, ...trace.runs().flat()];
    expect([drawn.length, new Set([...drawn, ...trace.readings]).size]).toEqual([trace.readings.length, drawn.length]);
    const gapsOf = (readings) => readings.slice(1).map(({ time }, index) => time - readings[index].time);
    expect(gapsOf(trace.readings).filter((gap) => gap < 0)).toEqual([]);
    expect(
      trace
        .runs()
        .flatMap(gapsOf)
        .filter((gap) => gap < 0 || gap > 20 * MINUTE),
    ).toEqual([]);
  });
});
