import type { DeviceConventions } from './locale.types';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export const readConventions = (): DeviceConventions => {
  // Some Linux browsers report a tag such as `en-US@posix`, which Intl refuses.
  const [languageTag] = navigator.language.split('@');
  const { hour12, timeZone } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  const parts = new Intl.NumberFormat(languageTag).formatToParts(12345.6);
  const mark = (type: string) => parts.find((part) => part.type === type)?.value;
  const locale: LocaleWithWeek = new Intl.Locale(languageTag);
  return {
    languageTag,
    // Intl counts from Monday as 1.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    hour12: hour12 === true,
    decimalMark: mark('decimal') ?? '.',
    groupMark: mark('group') ?? ',',
    zone: timeZone,
  };
};
