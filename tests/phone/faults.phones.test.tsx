import { launch, marks, NOW, press, today } from './support/app';
import { range } from 'd3-array';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import { health } from './support/health';
import { phoneFaults } from './support/phone-faults';

const MIDNIGHT = today('00:00');
const DATA = {
  sensor: range(MIDNIGHT - 2 * DAY, NOW, 5 * MINUTE),
  'meter-only': range(MIDNIGHT - 2 * DAY, NOW, 7 * HOUR),
  partial: [0, 1, 2].flatMap((back) => range(0, 2 * HOUR, 5 * MINUTE).map((time) => MIDNIGHT - back * DAY + time)),
  no: [],
};

test.each(Object.keys(DATA))('each view is sound with %s data', async (kind) => {
  for (const time of DATA[kind]) health.addReading(time, 140 + 90 * Math.sin(time / HOUR));
  await launch();
  for (const [view, mark] of Object.entries({ day: /curve-run|meter-dot/, week: /week-whisker/, month: /month-bar/ })) {
    await press(`view-${view}`);
    expect(marks(mark).length > 0).toBe(kind !== 'no');
    expect(phoneFaults()).toEqual([]);
  }
});
