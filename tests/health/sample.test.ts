import { extent } from 'd3-array';
import { sampleReader } from '@/features/health/browser/sample-reader';
import { DAY, MINUTE } from '@/lib/time/span';

const NOW = Date.parse('2026-11-05T05:02Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('the sample is four months that end now, with values on both sides of the band', async () => {
  const readings = await sampleReader.query('glucose', 0, NOW + DAY);
  expect(readings.at(-1).time).toBe(NOW - 2 * MINUTE);
  expect(readings.at(-1).time - readings[0].time).toBeGreaterThan(119 * DAY);
  const [low, high] = extent(readings, ({ mgdl }) => mgdl);
  expect(low >= 40 && low < 70).toBe(true);
  expect(high > 180 && high < 350).toBe(true);
});

test.each(['glucose', 'steps', 'workout'])('sample %s is the same however the range is split', async (type) => {
  const [from, middle] = [NOW - 20 * DAY, NOW - 9.4 * DAY];
  const parts = [...(await sampleReader.query(type, from, middle)), ...(await sampleReader.query(type, middle, NOW))];
  expect(parts.length).toBeGreaterThan(5);
  expect(parts).toEqual(await sampleReader.query(type, from, NOW));
});
