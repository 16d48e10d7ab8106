import { range } from 'd3-array';
import type { GlucoseSample } from '@/features/glucose/rules/reading';
import { dateKeyAt, dayOf, shiftDate, type DateKey } from '@/lib/time/calendar';
import { DAY, HOUR, MINUTE, spanHolds } from '@/lib/time/span';
import type { HealthReader, HealthRecords, RecordType } from '../health.types';
import { startOf } from '../time-range';
import { chance, planSampleDay, SAMPLE_SOURCE, type Swing } from './sample-day';

const HISTORY = 120 * DAY;
const RESTING_MGDL = 108;
const SENSOR_FLOOR = 40;

/** A smooth wander between -1 and 1 that changes course once a `period`. */
const drift = (time: number, period: number) => {
  const knot = Math.floor(time / period);
  const blend = (1 - Math.cos((Math.PI * (time % period)) / period)) / 2;
  return 2 * (chance(knot) * (1 - blend) + chance(knot + 1) * blend) - 1;
};

const swingAt = (time: number, { start, peakAfter, size }: Swing) => {
  const progress = Math.max(0, time - start) / peakAfter;
  return size * (progress * Math.exp(1 - progress)) ** 2;
};

const glucoseOn = (date: DateKey): GlucoseSample[] => {
  const { swings: own, sensorOff, pricks } = planSampleDay(date);
  const swings = [...planSampleDay(shiftDate(date, -1, 'day')).swings, ...own];
  const sample = (time: number, source: string, error: number) => {
    const resting = RESTING_MGDL + 14 * drift(time, 9 * HOUR) + 7 * drift(time, HOUR) + 2 * drift(time, 15 * MINUTE);
    const mgdl = swings.reduce((sum, swing) => sum + swingAt(time, swing), resting + error);
    return { id: `sample-${time}`, time, mgdl: Math.max(SENSOR_FLOOR, Math.round(mgdl)), source, kindHint: null };
  };
  const { from, to } = dayOf(date);
  return [
    ...range(from, to, 5 * MINUTE)
      .filter((time) => !sensorOff || !spanHolds(sensorOff, time))
      .map((time) => sample(time, SAMPLE_SOURCE.sensor, 0)),
    ...pricks.map((time) => sample(time, SAMPLE_SOURCE.meter, 24 * chance(time / MINUTE) - 12)),
  ].sort((a, b) => a.time - b.time);
};

const RECORDS_ON: { [Type in RecordType]: (date: DateKey) => HealthRecords[Type][] } = {
  glucose: glucoseOn,
  steps: (date) => planSampleDay(date).steps,
  workout: (date) => planSampleDay(date).workouts,
};

const query: HealthReader['query'] = async (type, from, to) => {
  const now = Date.now();
  const span = { from: Math.max(from, now - HISTORY), to: Math.min(to, now) };
  const dates: DateKey[] = [];
  for (let date = dateKeyAt(span.from); dayOf(date).from < span.to; date = shiftDate(date, 1, 'day')) dates.push(date);
  return dates
    .flatMap(RECORDS_ON[type])
    .filter((record) => spanHolds(span, startOf(record)) && !('end' in record && record.end > now));
};

/** Four invented months that end now. They are made on demand and never stored, so they cannot be exported. */
export const sampleReader: HealthReader = {
  query,
  async extent(type) {
    const all = await query(type, 0, Infinity);
    return all.length ? { first: startOf(all[0]), last: startOf(all[all.length - 1]) } : null;
  },
};
