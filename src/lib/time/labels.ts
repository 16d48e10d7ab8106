import moment from 'moment';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import type { Span } from './span';

/** `07:11`, or `7:11 AM`. */
export const clockLabel = (time: number, { hour12 }: PhoneLocale) => moment(time).format(hour12 ? 'h:mm A' : 'HH:mm');

/** `10:00–11:00`. A span that ends at midnight ends at `24:00`. */
export const clockSpanLabel = ({ from, to }: Span, locale: PhoneLocale) => {
  const end = clockLabel(to, locale);
  return `${clockLabel(from, locale)}–${end === '00:00' && to > from ? '24:00' : end}`;
};

/** `Mon 22 Jan`, or `Mon, Jan 22`. */
export const shortDateLabel = (time: number, { monthFirst }: PhoneLocale) =>
  moment(time).format(monthFirst ? 'ddd, MMM D' : 'ddd D MMM');

/** `Mon 22 Jan 2024`, or `Mon, Jan 22, 2024`. */
export const dateLabel = (time: number, { monthFirst }: PhoneLocale) =>
  moment(time).format(monthFirst ? 'ddd, MMM D, YYYY' : 'ddd D MMM YYYY');

export const dateTimeLabel = (time: number, locale: PhoneLocale) =>
  `${dateLabel(time, locale)}, ${clockLabel(time, locale)}`;

/** `45 min`, `3 h`, `1 h 5 min`. */
export const durationLabel = (milliseconds: number) => {
  const minutes = Math.round(milliseconds / 60_000);
  const hours = Math.floor(minutes / 60);
  if (!hours) return `${minutes} min`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
};
