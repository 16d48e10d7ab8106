import type { RecordType } from '@/features/health/health.types';
import { rememberedByValue } from '@/lib/remembered';
import type { Entry } from '../entry';
import { writeTextCell } from './format';
import { createTimeWriter } from './write-time';

const UNITS: Record<RecordType, string> = { glucose: 'mg/dL', steps: 'count', workout: 'kcal' };

/** Writes entries as lines of CSV. `bytes` is never less than the text's size in UTF-8. */
export const createCsvWriter = () => {
  const writeTime = createTimeWriter();
  const writeSource = rememberedByValue((source) => {
    const cell = writeTextCell(source);
    return { cell, extraBytes: 2 * cell.replace(/[ -~]/g, '').length };
  });

  return (entries: Entry[]) => {
    let extraBytes = 0;
    const lines = entries.map(({ type, start, end, value, workoutType, source }) => {
      const from = writeTime(start);
      const to = end === start ? from : writeTime(end);
      const written = writeSource(source);
      extraBytes += written.extraBytes;
      return `${type},${from},${to},${value ?? ''},${UNITS[type]},${workoutType ?? ''},${written.cell}\n`;
    });
    const text = lines.join('');
    return { text, bytes: text.length + extraBytes };
  };
};
