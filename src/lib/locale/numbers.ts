import type { PhoneLocale } from './locale.types';

/** `8,749`, with the phone's grouping mark. */
export const countLabel = (count: number, { groupMark }: PhoneLocale) =>
  String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, groupMark);

/** `1 meal`, `5,000 meals`. */
export const countOf = (count: number, noun: string, locale: PhoneLocale) =>
  `${countLabel(count, locale)} ${noun}${Math.round(count) === 1 ? '' : 's'}`;

/** `12.5` or `12,5`. Without `digits`, as many as the number has. */
export const decimalLabel = (value: number, { decimalMark }: PhoneLocale, digits?: number) =>
  (digits === undefined ? String(value) : value.toFixed(digits)).replace('.', decimalMark);
