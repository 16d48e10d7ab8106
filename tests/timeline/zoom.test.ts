import * as fc from 'fast-check';
import { panned, pinched } from '@/features/timeline/viewport/lens-moves';
import { nightBefore } from '@/features/timeline/zoom';
import { DAY, HOUR, MINUTE, spanLength, widenSpan } from '@/lib/time/span';
import { at, between, WHOLE_DAY } from '../glucose/support';

const LOADED = widenSpan(WHOLE_DAY, DAY);
const UP_TO_TODAY = { ...LOADED, to: WHOLE_DAY.to };

const lensOn = (span) => ({ scene: 0, from: span.from, length: spanLength(span) });
const spanOf = ({ from, length }) => ({ from: Math.round(from), to: Math.round(from) + Math.round(length) });
const pinch = (span, factor, grip, share) =>
  spanOf(pinched({ lens: lensOn(span), home: WHOLE_DAY, share: grip, spread: 1 }, { share, spread: factor }, LOADED));
const pan = (span, by, bounds) => spanOf(panned(lensOn(span), -by / spanLength(span), bounds));

const anyShare = fc.double({ min: 0, max: 1, noNaN: true });
const anyZoom = fc.tuple(fc.nat(1439), fc.integer({ min: 15, max: 1439 })).map(([middle, length]) => {
  const from = WHOLE_DAY.from + (middle - length / 2) * MINUTE;
  return { from, to: from + length * MINUTE };
});

afterEach(() => setTimeZone('UTC'));

test('a pinch keeps the time under the fingers in place', () => {
  expect(pinch(WHOLE_DAY, 4, 0.25, 0.25)).toEqual(between('04:30', '10:30'));
});

test('a pinch stays between 15 minutes and the day, within what is loaded', () => {
  const anyFactor = fc.double({ min: 0.001, max: 1000, noNaN: true });
  fc.assert(
    fc.property(anyZoom, anyFactor, anyShare, anyShare, (span, factor, grip, share) => {
      const next = pinch(span, factor, grip, share);
      expect(spanLength(next)).toBeGreaterThanOrEqual(15 * MINUTE);
      expect(spanLength(next)).toBeLessThanOrEqual(DAY);
      expect(next.from).toBeGreaterThanOrEqual(LOADED.from);
      expect(next.to).toBeLessThanOrEqual(LOADED.to);
    }),
    { numRuns: 500 },
  );
});

test('a pinch starts without a jump, even across midnight, and widens to exactly the day', () => {
  fc.assert(
    fc.property(anyZoom, anyShare, (span, grip) => {
      expect(pinch(span, 1, grip, grip)).toEqual(span);
      expect(pinch(span, 0.01, grip, grip)).toEqual(WHOLE_DAY);
    }),
  );
});

test('a pan crosses midnight, but not the end of today', () => {
  const late = between('21:00', '23:00');
  expect(pan(late, 2 * HOUR, LOADED)).toEqual({ from: at('23:00'), to: WHOLE_DAY.to + HOUR });
  expect(pan(late, 2 * HOUR, UP_TO_TODAY)).toEqual(between('22:00', '24:00'));
});

test('a pan keeps its length, follows the finger and stays within what is loaded', () => {
  fc.assert(
    fc.property(anyZoom, fc.integer({ min: -3 * DAY, max: 3 * DAY }), (span, by) => {
      const moved = Math.min(Math.max(by, LOADED.from - span.from), LOADED.to - span.to);
      expect(pan(span, by, LOADED)).toEqual({ from: span.from + moved, to: span.to + moved });
    }),
    { numRuns: 500 },
  );
});

test('a night is 22:00–08:00 by the clock', () => {
  expect(nightBefore('2024-01-22')).toEqual({ from: WHOLE_DAY.from - 2 * HOUR, to: at('08:00') });
  setTimeZone('Europe/London');
  expect(['2026-10-25', '2026-03-29'].map(nightBefore).map(spanLength)).toEqual([11 * HOUR, 9 * HOUR]);
});
