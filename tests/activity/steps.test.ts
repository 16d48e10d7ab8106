import { range, sum } from 'd3-array';
import * as fc from 'fast-check';
import { resolveSteps, stepTotal, walkingSlots } from '@/features/activity/steps';
import { MINUTE } from '@/lib/time/span';
import { at, between, WHOLE_DAY } from '../glucose/support';

const steps = (start, end, count, source = 'Phone') => ({ start: at(start), end: at(end), count, source });
const total = (samples, from, to, now = Infinity) => stepTotal(resolveSteps(samples, now), between(from, to));
const shading = (...samples) => walkingSlots(resolveSteps(samples, Infinity));

describe('totals', () => {
  test('Acceptance 5: samples that straddle an end of the span are pro-rated', () => {
    const samples = [steps('09:50', '10:10', 400), steps('10:20', '10:30', 900), steps('10:55', '11:15', 200)];
    expect(total(samples, '10:00', '11:00')).toEqual({ count: 1150, approximate: false });
  });

  test('a walk recorded by phone and watch counts once', () => {
    const samples = [steps('10:00', '10:10', 950), steps('10:00', '10:10', 1000, 'Watch')];
    expect(total(samples, '10:00', '10:10')).toEqual({ count: 1000, approximate: false });
    expect(total(samples, '10:00', '10:05').count).toBe(500);
  });

  test('one walk as an hour from the phone and as minutes from the watch counts once, at its minutes', () => {
    const samples = [steps('09:00', '10:00', 1200), steps('09:10', '09:20', 1200, 'Watch')];
    expect([total(samples, '09:00', '10:00').count, total(samples, '09:10', '09:20').count]).toEqual([1200, 1200]);
  });

  test('a longer sample adds what is left of its count, over the time that is left, or else its whole length', () => {
    const hour = steps('09:00', '10:00', 1200);
    const halves = [steps('09:00', '09:30', 700, 'Watch'), steps('09:30', '10:00', 300, 'Watch')];
    expect(total([hour, halves[0]], '09:30', '10:00').count).toBe(500);
    expect(total([hour, ...halves], '09:30', '10:00').count).toBe(400);
  });

  test('running totals count as their differences', () => {
    const samples = [steps('00:00', '01:00', 100), steps('00:00', '02:00', 100), steps('00:00', '03:00', 900)];
    expect([total(samples, '00:00', '24:00').count, total(samples, '02:00', '03:00').count]).toEqual([900, 800]);
  });

  test('a sample of no length counts whole at its instant', () => {
    const samples = [steps('10:30', '10:30', 20)];
    expect(total(samples, '10:00', '11:00').count).toBe(20);
    expect([total(samples, '10:00', '10:30').count, total(samples, '10:30', '11:00').count]).toEqual([0, 20]);
  });

  describe('on any samples', () => {
    const LAST_MINUTE = 1000;
    const atMinute = (minute) => WHOLE_DAY.from + minute * MINUTE;
    const anyRows = fc.array(fc.tuple(fc.nat(120), fc.constantFrom(0, 1, 7, 15, 60, 360, 361, 800), fc.nat(5000)), {
      maxLength: 30,
      size: 'max',
    });
    const recordOf = (rows, source = 'Phone') =>
      resolveSteps(
        rows.map(([minute, length, count]) => ({
          start: atMinute(minute),
          end: atMinute(minute + length),
          count,
          source,
        })),
        Infinity,
      );

    /** The rule as it is worded, a minute at a time. */
    const stepsByMinute = (rows) => {
      const [counts, taken] = [Array(LAST_MINUTE).fill(0), new Set()];
      for (const [minute, length, count] of rows.toSorted((a, b) => a[1] - b[1] || a[0] - b[0] || b[2] - a[2])) {
        const own = range(minute, minute + (length || 1));
        const left = Math.max(0, count - sum(own, (at) => counts[at]));
        const free = own.filter((at) => !taken.has(at));
        (free.length ? free : own).forEach((at, _, all) => (counts[at] += left / all.length));
        if (length) own.forEach((at) => taken.add(at));
      }
      return counts;
    };

    test('they follow the rule', () => {
      fc.assert(
        fc.property(anyRows, fc.nat(200), fc.nat(800), (rows, from, length) => {
          const { count } = stepTotal(recordOf(rows), { from: atMinute(from), to: atMinute(from + length) });
          expect(Math.abs(count - sum(stepsByMinute(rows).slice(from, from + length)))).toBeLessThan(0.52);
        }),
        { numRuns: 300 },
      );
    });

    test('they do not change when the samples are reversed or stored twice', () => {
      fc.assert(
        fc.property(anyRows, (rows) => {
          expect(recordOf([...rows, ...rows].reverse())).toEqual(recordOf(rows));
        }),
      );
    });
  });
});

describe('a sample over six hours long', () => {
  const walk = steps('10:00', '14:00', 9000, 'Watch');

  test('shades nothing', () => {
    expect(shading(steps('00:00', '24:00', 18_000))).toEqual([]);
    expect(shading(steps('00:00', '06:00', 18_000))).toHaveLength(72);
  });

  test('adds only what shorter samples leave, over the time that they leave, as "about"', () => {
    const samples = [steps('00:00', '24:00', 10_000), walk];
    expect(total(samples, '00:00', '24:00')).toEqual({ count: 10_000, approximate: true });
    expect(total(samples, '00:00', '10:00')).toEqual({ count: 500, approximate: true });
    expect(total(samples, '10:00', '14:00')).toEqual({ count: 9000, approximate: false });
  });

  test('adds nothing when shorter samples hold more', () => {
    expect(total([steps('00:00', '24:00', 8000), walk], '00:00', '24:00')).toEqual({ count: 9000, approximate: false });
  });

  test('that ends after now is cut to now, and still shades nothing', () => {
    const today = [steps('00:00', '23:59', 6000)];
    expect(total(today, '00:00', '02:30', at('05:00'))).toEqual({ count: 3000, approximate: true });
    expect(total(today, '05:00', '24:00', at('05:00')).count).toBe(0);
    expect(walkingSlots(resolveSteps(today, at('05:00')))).toEqual([]);
  });

  test('from two apps counts once', () => {
    const samples = [steps('00:00', '24:00', 9500), steps('00:00', '24:00', 10_000, 'Ring'), walk];
    expect(total(samples, '00:00', '24:00').count).toBe(10_000);
  });

  test('leaves room for a shorter long sample inside it', () => {
    const samples = [steps('00:00', '24:00', 10_000), steps('09:00', '16:00', 9000, 'Ring')];
    expect(total(samples, '00:00', '24:00').count).toBe(10_000);
  });
});

describe('shading', () => {
  test('a slot is walking from 60 steps, and darkens up to 150', () => {
    const strengthOf = (count) => shading(steps('10:00', '10:05', count))[0]?.strength;
    expect([59, 60, 75, 150, 600].map(strengthOf)).toEqual([
      undefined,
      ...[0.4, 0.5, 1, 1].map((n) => expect.closeTo(n)),
    ]);
  });

  test('samples are shared out over 5-minute slots of the clock', () => {
    expect(shading(steps('10:03', '10:13', 200))).toMatchObject([between('10:05', '10:10'), between('10:10', '10:15')]);
    expect(shading(steps('10:00', '10:02', 40), steps('10:04', '10:04', 20))).toMatchObject([
      between('10:00', '10:05'),
    ]);
  });

  test('phone and watch do not add up to a walk', () => {
    expect(shading(steps('10:00', '10:05', 40), steps('10:00', '10:05', 40, 'Watch'))).toEqual([]);
  });
});
