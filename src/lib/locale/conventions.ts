import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceConventions } from './locale.types';

export const readConventions = (): DeviceConventions => {
  const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ firstWeekday, uses24hourClock, timeZone }] = getCalendars();
  return {
    languageTag,
    // Expo counts from Sunday as 1.
    firstWeekday: (firstWeekday ?? 2) - 1,
    hour12: uses24hourClock === false,
    decimalMark: decimalSeparator ?? '.',
    groupMark: digitGroupingSeparator ?? ',',
    zone: timeZone ?? '',
  };
};
