import { toAsciiDigits } from '@/lib/locale/digits';
import { rememberedByValue } from '@/lib/remembered';

/** The form that every JavaScript engine parses alike. */
const STANDARD =
  /^\d\d\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d\d\d)?(?:Z|[+-](?:0\d|1[0-8]):[0-5]\d)$/;

const AS_TYPED =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T|\s+)(\d\d?):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)?\s*(?:(Z|UTC)|([+-]\d\d)(?::?(\d\d))?)?$/i;

const standardized = (text: string) => {
  const parts = AS_TYPED.exec(toAsciiDigits(text).trim());
  if (!parts) return '';
  const [, year, month, day, hour, minute, second = '00', fraction = '', utc, offsetHours, offsetMinutes = '00'] =
    parts;
  const offset = utc ? 'Z' : offsetHours ? `${offsetHours}:${offsetMinutes}` : '';
  const clock = `${hour.padStart(2, '0')}:${minute}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  return `${year}-${month}-${day}T${clock}${offset}`;
};

// Date.parse rolls 30 February over into March.
const isOnCalendar = (standard: string) => {
  const day = standard.slice(8, 10);
  return day < '29' || new Date(standard.slice(0, 10)).getUTCDate() === Number(day);
};

/** The instant that an ISO 8601 time with an offset names, or NaN. */
export const readTime = (text: string) => {
  if (!STANDARD.test(text) && !STANDARD.test((text = standardized(text)))) return NaN;
  return isOnCalendar(text) ? Date.parse(text) : NaN;
};

/** Why `readTime` refused a text. */
export const timeFault = (text: string) => {
  if (!standardized(text)) return 'is not written like 2024-01-22T08:30:00+01:00';
  return Number.isNaN(readTime(`${text}Z`)) ? 'is not a real date and time' : 'has no offset, such as +01:00 or Z';
};

/** Reads an ISO 8601 time without an offset, as if it were UTC. Null for any other text. */
export const createWallTimeReader = () => {
  // `2025-01-15T06` recurs row after row, and `:01:10` hour after hour.
  const readHour = rememberedByValue((text) => readTime(`${text}:00:00Z`));
  const readRest = rememberedByValue((text) => (/^:\d\d:\d\d$/.test(text) ? readTime(`1970-01-01T00${text}Z`) : NaN));
  return (text: string) => readHour(text.slice(0, 13)) + readRest(text.slice(13)) || readTime(`${text}Z`) || null;
};

/** Why a text is no time, with an offset or without. */
export const wallTimeFault = (text: string) =>
  standardized(text) ? 'is not a real date and time' : 'is not written like 2025-01-15T06:01:10';
