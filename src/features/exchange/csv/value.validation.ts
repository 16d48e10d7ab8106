import { MGDL_PER_MMOL } from '@/features/glucose/rules/reading';
import type { RecordType } from '@/features/health/health.types';
import { toAsciiDigits } from '@/lib/locale/digits';
import { rememberedByValue } from '@/lib/remembered';
import { amountFault, AMOUNTS } from '../limits';
import { cellFault } from './fault';

const unitsOf = (hint: string, factors: Record<string, number>) => ({
  hint,
  factors: new Map(Object.entries(factors)),
});

const UNITS = {
  glucose: unitsOf('mg/dL or mmol/L', { 'mg/dl': 1, 'mmol/l': MGDL_PER_MMOL }),
  steps: unitsOf('count', { count: 1, steps: 1, '': 1 }),
  workout: unitsOf('kcal', { kcal: 1, '': 1 }),
};

const DECIMAL = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const THOUSANDS_SPACE = /^(\d{1,3})\s(?=\d{3}(?:$|[.,]))/;
const MAYBE_THOUSANDS = /^\+?[1-9]\d{0,2}[.,]\d{3}$/;
const SPLIT_NUMBER = /^[+-]?\d+,\d+(?:\.\d+)?$/;

/** The decimal mark that goes with a separator. Tabs go with either. */
const USUAL_MARKS: Record<string, string | undefined> = { ',': '.', ';': ',' };

/** For `1.234` kcal, while the rest of the file may yet show whether that is a decimal. */
export const UNDECIDED = Symbol('undecided');

/** A value in the stored unit, null for a workout without energy, or the reason why it is invalid. */
type Value = number | null | string | typeof UNDECIDED;

/** Reads the values of one file, and learns its decimal mark from them. */
export const createValueReader = (delimiter: string) => {
  const marksSeen = new Set<string>();
  /** Null until the whole file is read. */
  let fileMark: string | null = null;

  const readValue = (type: RecordType, cell: string, unit: string): Value => {
    const text = toAsciiDigits(cell).trim().replace(THOUSANDS_SPACE, '$1');
    if (!text && type === 'workout') return null;
    if (!DECIMAL.test(text)) return cellFault('Value', cell, 'is not a plain number');
    const factor = UNITS[type].factors.get(unit.toLowerCase().replace(/\s/g, ''));
    if (!factor) return cellFault('Unit', unit, `is not ${UNITS[type].hint}`);

    const [mark] = /[.,]/.exec(text) ?? [];
    const thousands = Number(text.replace(/[.,]/, ''));
    if (!MAYBE_THOUSANDS.test(text) || thousands > AMOUNTS[type].most) {
      if (mark) marksSeen.add(mark);
    } else if (type === 'steps' || (mark !== USUAL_MARKS[delimiter] && mark !== fileMark)) {
      if (type === 'workout' && fileMark === null) return UNDECIDED;
      const otherwise = type === 'steps' ? '' : `; if it is a decimal, write ${text}0`;
      return cellFault('Value', cell, `is ambiguous. If it means ${thousands}, write that${otherwise}`);
    }
    const written = Number(text.replace(',', '.'));
    // Rounding drops only the noise of binary multiplication.
    const value = factor === 1 ? written : Number((written * factor).toFixed(6));
    const fault = amountFault(type, value);
    return fault ? cellFault('Value', cell, fault) : value;
  };

  const byTypeAndUnit = rememberedByValue((type: RecordType) =>
    rememberedByValue((unit) => rememberedByValue((cell) => readValue(type, cell, unit))),
  );
  let current: { type: RecordType; unit: string; read: (cell: string) => Value } | undefined;

  return {
    read(type: RecordType, cell: string, unit: string, spill: string | undefined): Value {
      if (spill && spill !== unit && delimiter === ',') {
        const whole = `${cell.trim()},${spill.trim()}`;
        if (SPLIT_NUMBER.test(toAsciiDigits(whole))) {
          return cellFault('Value', whole, 'is split in two by its comma. Put quotes around it');
        }
      }
      if (fileMark !== null) return readValue(type, cell, unit);
      if (type !== current?.type || unit !== current.unit) current = { type, unit, read: byTypeAndUnit(type)(unit) };
      return current.read(cell);
    },
    /** After this, no value is undecided. */
    settle() {
      fileMark = marksSeen.size === 1 ? [...marksSeen][0] : (USUAL_MARKS[delimiter] ?? '.');
    },
  };
};
