import moment from 'moment';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { remembered } from '@/lib/remembered';
import { offsetAt } from './local-clock';
import { HOUR, MINUTE, type Span } from './span';

// The app is in English, but the region decides between `BST` and `GMT+1`.
const zoneFormatFor = remembered(({ languageTag }: PhoneLocale) => {
  const region = /-[A-Z]{2}\b/.exec(languageTag)?.[0] ?? '';
  return new Intl.DateTimeFormat(`en${region}`, { year: 'numeric', timeZoneName: 'short' });
});

const zoneNameAt = (time: number, locale: PhoneLocale) => zoneFormatFor(locale).format(time).split(/\s/).pop();

/** `GMT`, or `BST/GMT` across a clock change. */
export const zoneLabel = ({ from, to }: Span, locale: PhoneLocale) =>
  [...new Set([zoneNameAt(from, locale), zoneNameAt(to - 1, locale)])].join('/');

const clocksGoBackWithin = (reach: number, time: number) => (offsetAt(time - reach) - offsetAt(time + reach)) * MINUTE;

/** A time that the clock shows twice names its zone, which tells the two passes apart. */
const clockAs = (format: string, time: number, locale: PhoneLocale) => {
  const change = clocksGoBackWithin(2 * HOUR, time);
  const isRepeated = change > 0 && clocksGoBackWithin(change, time) > 0;
  return moment(time).format(format) + (isRepeated ? ` ${zoneNameAt(time, locale)}` : '');
};

/** `07:11`, or `7:11 AM`. In a repeated hour, `01:30 BST`. */
export const clockLabel = (time: number, locale: PhoneLocale) =>
  clockAs(locale.hour12 ? 'h:mm A' : 'HH:mm', time, locale);

/** The time at which something ends, where midnight is `24:00` or `midnight`. */
export const endClockLabel = (time: number, locale: PhoneLocale) =>
  clockLabel(time, locale)
    .replace(/^00:00$/, '24:00')
    .replace(/^12:00 AM$/, 'midnight');

/** `10:00–11:00`. Across a clock change both ends name their zone, or the span would seem an hour out. */
export const clockSpanLabel = ({ from, to }: Span, locale: PhoneLocale) => {
  const end = (time: number, label: string) => {
    const zone = offsetAt(from) === offsetAt(to) ? '' : ` ${zoneNameAt(time, locale)}`;
    return label.endsWith(zone) ? label : label + zone;
  };
  return `${end(from, clockLabel(from, locale))}–${end(to, (to > from ? endClockLabel : clockLabel)(to, locale))}`;
};

/** `22 Jan`, or `Jan 22`. */
export const dayAndMonthLabel = (time: number, { monthFirst }: PhoneLocale) =>
  moment(time).format(monthFirst ? 'MMM D' : 'D MMM');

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
  const minutes = Math.round(milliseconds / MINUTE);
  const hours = Math.floor(minutes / 60);
  if (!hours) return `${minutes} min`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
};

export const monthLabel = (time: number) => moment(time).format('MMMM YYYY');

export const weekdayLabel = (time: number) => moment(time).format('ddd');

const tickFormat = (minute: number, { hour12 }: PhoneLocale) => (hour12 ? (minute % 60 ? 'h:mm' : 'h A') : 'HH:mm');

/** An axis tick: `06:00`, or `6 AM` and `6:15`. */
export const tickLabel = (time: number, locale: PhoneLocale) =>
  clockAs(tickFormat(new Date(time).getMinutes(), locale), time, locale);

const minuteOfDayAs = (format: string, minute: number) => {
  const label = moment.utc(minute * MINUTE).format(format);
  return minute ? label.replace(/^00:00$/, '24:00') : label;
};

/** A time of day on no date, from its minutes since midnight. */
export const timeOfDayLabel = (minute: number, { hour12 }: PhoneLocale) =>
  minuteOfDayAs(hour12 ? 'h:mm A' : 'HH:mm', minute);

export const timeOfDayTick = (minute: number, locale: PhoneLocale) => minuteOfDayAs(tickFormat(minute, locale), minute);

/** The dates that a span touches: `Mon 22 Jan 2024`, `22–28 Jan 2024`, `30 Dec 2024 – 5 Jan 2025`. */
export const dateSpanLabel = ({ from, to }: Span, locale: PhoneLocale) => {
  const [first, last] = [moment(from), moment(to - 1)];
  if (first.isSame(last, 'day')) return dateLabel(from, locale);
  const [dayAndMonth, full] = locale.monthFirst ? ['MMM D', 'MMM D, YYYY'] : ['D MMM', 'D MMM YYYY'];
  if (!first.isSame(last, 'month')) {
    return `${first.format(first.isSame(last, 'year') ? dayAndMonth : full)} – ${last.format(full)}`;
  }
  return locale.monthFirst
    ? `${first.format(dayAndMonth)}–${last.format('D, YYYY')}`
    : `${first.format('D')}–${last.format(full)}`;
};
