import { MGDL_PER_MMOL } from '@/features/glucose/rules/reading';
import type { RecordType } from '@/features/health/health.types';
import { cellFault } from './fault';
import { remembering } from './remember';

type Measure = { least: number; most: number; range: string; unitHint: string; factors: Map<string, number> };

const MEASURES: Record<RecordType, Measure> = {
  glucose: {
    least: 10,
    most: 700,
    range: '10–700 mg/dL',
    unitHint: 'mg/dL or mmol/L',
    factors: new Map(Object.entries({ 'mg/dl': 1, 'mmol/l': MGDL_PER_MMOL })),
  },
  steps: {
    least: 0,
    most: 1_000_000,
    range: '0 to a million steps',
    unitHint: 'count',
    factors: new Map(Object.entries({ count: 1, steps: 1, '': 1 })),
  },
  workout: {
    least: 0,
    most: 50_000,
    range: '0–50,000 kcal',
    unitHint: 'kcal',
    factors: new Map(Object.entries({ kcal: 1, '': 1 })),
  },
};

const DECIMAL = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const THOUSANDS_SPACE = /^(\d{1,3})\s(?=\d{3}(?:$|[.,]))/;
const MAYBE_THOUSANDS = /^\+?[1-9]\d{0,2}[.,]\d{3}$/;

/** A value in the stored unit, null for a workout without energy, or the reason why it is invalid. */
type Value = number | null | string;

const readValue = (type: RecordType, cell: string, unit: string, delimiter: string): Value => {
  const { least, most, range, unitHint, factors } = MEASURES[type];
  const text = cell.trim().replace(THOUSANDS_SPACE, '$1');
  if (!text && type === 'workout') return null;
  if (!DECIMAL.test(text)) return cellFault('Value', text, 'is not a plain number');
  const factor = factors.get(unit.toLowerCase().replace(/\s/g, ''));
  if (!factor) return cellFault('Unit', unit, `is not ${unitHint}`);

  // `1.000` or `1,000` may be one or a thousand, unless it is an amount written with the format's own comma and point.
  const isPlainDecimal = type !== 'steps' && delimiter === ',' && text.includes('.');
  if (MAYBE_THOUSANDS.test(text) && !isPlainDecimal) {
    const thousands = Number(text.replace(/[.,]/, ''));
    if (thousands <= most) return cellFault('Value', text, `is ambiguous. If it means ${thousands}, write that`);
  }
  const written = Number(text.replace(',', '.'));
  // Rounding drops only the noise of binary multiplication.
  const value = factor === 1 ? written : Number((written * factor).toFixed(6));
  if (value < least || value > most) return cellFault('Value', text, `is outside ${range}`);
  if (type === 'steps' && !Number.isInteger(value)) return cellFault('Value', text, 'is not a whole number of steps');
  return value;
};

/** Reads one type's values, by their unit cell and then their value cell. */
export const createValueReader = (type: RecordType, delimiter: string) =>
  remembering((unit) => remembering((cell) => readValue(type, cell, unit, delimiter)));
