import type { MealContent } from './meal.types';

export const CLEARED = { readingId: null, photoAssetId: null, photoTakenAt: null, note: '', carbsG: null };
const CONTENT_FIELDS = ['time', 'readingId', 'photoAssetId', 'photoTakenAt', 'note', 'carbsG'] as const;

export const isSameContent = (a: MealContent, b: MealContent) => CONTENT_FIELDS.every((field) => a[field] === b[field]);
