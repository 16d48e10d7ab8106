import * as fc from 'fast-check';
import { resolveSteps, stepTotal, walkingSlots } from '@/features/activity/steps';
import { describeSteps } from '@/features/timeline/wording/day-wording';
import { MINUTE } from '@/lib/time/span';
import { at, between, BRITISH, WHOLE_DAY } from '../glucose/support';

const steps = (start, end, count, source = 'Phone') => ({ start: at(start), end: at(end), count, source });
const total = (samples, from, to) => stepTotal(resolveSteps(samples), between(from, to));
const shading = (...samples) => walkingSlots(resolveSteps(samples));

describe('totals', () => {
  test('Acceptance 5: samples that straddle an end of the span are pro-rated', () => {
    const samples = [steps('09:50', '10:10', 400), steps('10:20', '10:30', 900), steps('10:55', '11:15', 200)];
    const words = describeSteps(total(samples, '10:00', '11:00'), between('10:00', '11:00'), BRITISH);
    expect(words).toBe('1,150 steps, 10:00–11:00');
  });

  test('a walk recorded by phone and watch counts once', () => {
    const samples = [steps('10:00', '10:10', 950), steps('10:00', '10:10', 1000, 'Watch')];
    expect(total(samples, '10:00', '10:10')).toEqual({ count: 1000, approximate: false });
    expect(total(samples, '10:00', '10:05').count).toBe(500);
  });

  test('where samples overlap in part, each moment counts the densest', () => {
    const samples = [steps('10:00', '10:20', 200), steps('10:10', '10:15', 500, 'Watch')];
    expect(total(samples, '10:00', '11:00').count).toBe(650);
  });

  test('a sample of no length counts whole at its instant', () => {
    const samples = [steps('10:30', '10:30', 20)];
    expect(total(samples, '10:00', '11:00').count).toBe(20);
    expect([total(samples, '10:00', '10:30').count, total(samples, '10:30', '11:00').count]).toEqual([0, 20]);
  });

  test('totals add across a split, and never exceed the sum of the samples', () => {
    const anySample = fc
      .tuple(fc.nat(1440), fc.constantFrom(0, 1, 7, 15, 60, 360, 361, 1440), fc.nat(5000))
      .map(([minute, length, count]) => {
        const start = WHOLE_DAY.from + minute * MINUTE;
        return { start, end: start + length * MINUTE, count, source: 'Phone' };
      });
    fc.assert(
      fc.property(fc.array(anySample, { maxLength: 30 }), fc.nat(2880), (samples, minute) => {
        const record = resolveSteps(samples);
        const count = (from, to) =>
          stepTotal(record, { from: WHOLE_DAY.from + from * MINUTE, to: WHOLE_DAY.from + to * MINUTE }).count;
        // Each of the three totals is rounded.
        expect(Math.abs(count(0, minute) + count(minute, 2881) - count(0, 2881))).toBeLessThanOrEqual(1);
        expect(count(0, 2881)).toBeLessThanOrEqual(samples.reduce((sum, sample) => sum + sample.count, 0));
      }),
      { numRuns: 500 },
    );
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
    expect(describeSteps(total(samples, '00:00', '24:00'), WHOLE_DAY, BRITISH)).toBe('about 10,000 steps, 00:00–24:00');
    expect(total(samples, '00:00', '10:00')).toEqual({ count: 500, approximate: true });
    expect(total(samples, '10:00', '14:00')).toEqual({ count: 9000, approximate: false });
  });

  test('adds nothing when shorter samples hold more', () => {
    expect(total([steps('00:00', '24:00', 8000), walk], '00:00', '24:00')).toEqual({ count: 9000, approximate: false });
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
