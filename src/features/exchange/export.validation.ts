import type { RecordType } from '@/features/health/health.types';
import { dayOf, type DateKey } from '@/lib/time/calendar';
import { RECORD_TYPES } from './entry';
import type { ExportRequest } from './export.service';

export type ExportChoices = { dates: 'all' | 'range'; from: DateKey; to: DateKey; types: Record<RecordType, boolean> };

export type ExportErrors = { to?: string; types?: string };

/** The request that the form stands for, or what is wrong with it. A range holds both of its local days whole. */
export const validateExport = ({ dates, from, to, types }: ExportChoices) => {
  const errors: ExportErrors = {};
  const chosen = RECORD_TYPES.filter((type) => types[type]);
  if (!chosen.length) errors.types = 'Choose at least one kind of record.';
  if (dates === 'range' && to < from) errors.to = 'The last day is before the first.';
  const span = dates === 'range' ? { from: dayOf(from).from, to: dayOf(to).to } : null;
  const request: ExportRequest | null = Object.keys(errors).length ? null : { types: chosen, span };
  return { request, errors };
};
