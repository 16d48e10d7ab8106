import { group, least } from 'd3-array';
import { toAsciiDigits } from '@/lib/locale/digits';
import { rememberedByValue } from '@/lib/remembered';
import { HOUR, SECOND } from '@/lib/time/span';
import { CLARITY_SOURCES } from '../../vendor-sources';
import { hasDigit, isBlank, isFilled, startsWithDigit } from '../cells';
import { cellFault } from '../fault';
import { createWallTimeReader, readTime, wallTimeFault } from '../read-time';
import { createWallClock } from '../wall-clock';
import type { FileFormat, Row } from './format.types';
import { movedTo, readingRow, unitIn } from './vendor';

const AT = { index: 0, time: 1, type: 2, glucose: 7, rate: 11, seconds: 12, transmitter: 13 };

const LOW = /^(?:low|basso|niedrig|lågt)$/i;
const HIGH = /^(?:high|alto|hoch|högt)$/i;

/** Under 40 and over 400 mg/dL a sensor's row holds a word, which stands for this many mg/dL. */
const limitNamed = (cell: string) => {
  const word = cell.trim().normalize();
  return LOW.test(word) ? '39' : HIGH.test(word) ? '401' : null;
};

const sourceOf = (cells: string[]) => {
  const type = cells[AT.type] ?? '';
  if (type === 'EGV' || type.trim().toUpperCase() === 'EGV' || hasDigit(cells[AT.seconds])) return CLARITY_SOURCES.cgm;
  // A fasting-glucose event only copies the last sensor value, and has no transmitter.
  return [AT.time, AT.glucose, AT.transmitter].every((at) => isFilled(cells[at])) ? CLARITY_SOURCES.meter : null;
};

/** A sensor row by its transmitter's own clock, which no clock change moves. */
type Tick = { transmitter: string; seconds: string; time: number };

const tickOf = (cells: string[], time: number): Tick => ({
  transmitter: cells[AT.transmitter]?.trim(),
  seconds: cells[AT.seconds] ?? '',
  time,
});

const elapsedAt = ({ seconds }: Tick) => parseFloat(toAsciiDigits(seconds).replace(/[.,\s](?=\d{3}\b)/g, '')) * SECOND;

/** Which pass of the repeated hour a row is in, going by the nearest of its transmitter's rows outside that hour. */
const closerPass = (tick: Tick, secondPass: number, anchors: Tick[] = []) => {
  const anchor = least(anchors, ({ time }) => Math.abs(time - tick.time));
  const expected = anchor ? anchor.time + elapsedAt(tick) - elapsedAt(anchor) : NaN;
  return expected > (tick.time + secondPass) / 2 ? secondPass : tick.time;
};

const isHeader = (cells: string[]) => Boolean(unitIn(cells[AT.glucose]) && unitIn(cells[AT.rate]));

/** Dexcom Clarity's export. Its headers are translated, so columns are read by place. */
export const clarityFormat: FileFormat = {
  name: 'Dexcom Clarity',
  isVendors: true,
  isHeader,

  open(header, { add, refuse, notGlucose }) {
    const { instantOf, secondPassOf } = createWallClock();
    const readWallTime = createWallTimeReader();
    const readLimit = rememberedByValue(limitNamed);
    let unit = unitIn(header[AT.glucose])!;
    const inRepeatedHour: { row: Row; tick: Tick; secondPass: number }[] = [];
    const anchors: Tick[] = [];
    let anchored = { transmitter: '', time: -Infinity };

    // One an hour tells as much as all of them, and keeps a large file small.
    const keepAnchor = (cells: string[], time: number) => {
      if (cells[AT.transmitter] === anchored.transmitter && Math.abs(time - anchored.time) < HOUR) return;
      if (!hasDigit(cells[AT.seconds])) return;
      anchored = { transmitter: cells[AT.transmitter], time };
      anchors.push(tickOf(cells, time));
    };

    return {
      kindOf(cells) {
        if (sourceOf(cells)) return 'record';
        return /^\s*\d+\s*$/.test(cells[AT.index]) && isFilled(cells[AT.type]) ? 'other' : null;
      },

      read(cells, line) {
        const source = sourceOf(cells);
        if (!source) return isBlank(cells) ? undefined : notGlucose();
        const stamp = cells[AT.time] ?? '';
        const wall = readWallTime(stamp);
        const time = wall === null ? readTime(stamp) : instantOf(wall);
        if (Number.isNaN(time)) {
          // Exports that were pasted together each bring their header, and may differ in unit.
          if (isHeader(cells)) unit = unitIn(cells[AT.glucose])!;
          else refuse(line, cellFault('Time', stamp, wallTimeFault(stamp)));
          return;
        }
        const row = readingRow(line, time, cells, AT.glucose, unit, source);
        if (source === CLARITY_SOURCES.meter) return add(row);

        const limit = startsWithDigit(row.value) ? null : readLimit(row.value);
        if (limit) Object.assign(row, { value: limit, unit: 'mg/dL' });
        const secondPass = wall === null ? null : secondPassOf(wall);
        if (secondPass !== null) return void inRepeatedHour.push({ row, tick: tickOf(cells, time), secondPass });
        keepAnchor(cells, time);
        add(row);
      },

      end() {
        const byTransmitter = group(anchors, ({ transmitter }) => transmitter);
        for (const { row, tick, secondPass } of inRepeatedHour) {
          add(movedTo(row, closerPass(tick, secondPass, byTransmitter.get(tick.transmitter))));
        }
      },
    };
  },
};
