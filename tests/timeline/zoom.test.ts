import * as fc from 'fast-check';
import { CLOSE_UP, magnified, nightBefore, panned, windowAround, ZOOM_REACH } from '@/features/timeline/zoom';
import { DAY, HOUR, MINUTE, spanLength } from '@/lib/time/span';
import { at, between, WHOLE_DAY } from '../glucose/support';

const anyShare = fc.double({ min: 0, max: 1, noNaN: true });
/** A zoomed span belongs to the day that holds its middle. */
const anyZoom = fc.tuple(fc.nat(1439), fc.integer({ min: 15, max: 1439 })).map(([middle, length]) => {
  const from = WHOLE_DAY.from + (middle - length / 2) * MINUTE;
  return { from, to: from + length * MINUTE };
});

test('a pinch keeps the time under the fingers in place', () => {
  expect(magnified(WHOLE_DAY, 4, at('06:00'), 0.25, WHOLE_DAY)).toEqual(between('04:30', '10:30'));
});

test('a pinch stays between 15 minutes and the day, and brings in no other day', () => {
  const anyFactor = fc.double({ min: 0.001, max: 1000, noNaN: true });
  fc.assert(
    fc.property(anyZoom, anyFactor, anyShare, anyShare, (span, factor, grip, share) => {
      const next = magnified(span, factor, span.from + grip * spanLength(span), share, WHOLE_DAY);
      expect(Math.round(spanLength(next))).toBeGreaterThanOrEqual(15 * MINUTE);
      expect(Math.round(spanLength(next))).toBeLessThanOrEqual(DAY);
      expect(Math.round(next.from)).toBeGreaterThanOrEqual(Math.min(span.from, WHOLE_DAY.from));
      expect(Math.round(next.to)).toBeLessThanOrEqual(Math.max(span.to, WHOLE_DAY.to));
    }),
    { numRuns: 500 },
  );
});

test('a pan crosses midnight, but not the end of today', () => {
  const late = between('21:00', '23:00');
  expect(panned(late, 2 * HOUR, WHOLE_DAY, Infinity)).toEqual({ from: at('23:00'), to: WHOLE_DAY.to + HOUR });
  expect(panned(late, 2 * HOUR, WHOLE_DAY, WHOLE_DAY.to)).toEqual(between('22:00', '24:00'));
});

test('a pan keeps its length, follows the finger and stays within what is loaded', () => {
  const anyLimit = fc.constantFrom(WHOLE_DAY.to, WHOLE_DAY.to + DAY, Infinity);
  fc.assert(
    fc.property(anyZoom, fc.integer({ min: -3 * DAY, max: 3 * DAY }), anyLimit, (span, by, limit) => {
      const next = panned(span, by, WHOLE_DAY, limit);
      const moved = next.from - span.from;
      expect(spanLength(next)).toBe(spanLength(span));
      expect(moved * by).toBeGreaterThanOrEqual(0);
      expect(Math.abs(moved)).toBeLessThanOrEqual(Math.min(Math.abs(by), spanLength(span)));
      expect(next.from).toBeGreaterThanOrEqual(WHOLE_DAY.from - ZOOM_REACH);
      expect(next.to).toBeLessThanOrEqual(Math.min(WHOLE_DAY.to + ZOOM_REACH, Math.max(limit, span.to)));
    }),
    { numRuns: 500 },
  );
});

test('a close-up is three hours around a time, within its day', () => {
  expect(['12:00', '00:10', '23:50'].map((clock) => windowAround(at(clock), CLOSE_UP, WHOLE_DAY))).toEqual([
    between('10:30', '13:30'),
    between('00:00', '03:00'),
    between('21:00', '24:00'),
  ]);
});

test('last night is 22:00–08:00 by the clock', () => {
  expect(nightBefore('2024-01-22')).toEqual({ from: WHOLE_DAY.from - 2 * HOUR, to: at('08:00') });
  setTimeZone('Europe/London');
  expect(spanLength(nightBefore('2026-10-25'))).toBe(11 * HOUR);
  setTimeZone('UTC');
});
