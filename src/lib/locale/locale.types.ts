export type DeviceConventions = {
  languageTag: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  hour12: boolean;
  decimalMark: string;
  groupMark: string;
  /** The IANA name of the time zone. */
  zone: string;
};

export type PhoneLocale = DeviceConventions & { monthFirst: boolean };
