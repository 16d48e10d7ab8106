import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { readConventions } from './conventions';
import type { PhoneLocale } from './locale.types';

const readLocale = (): PhoneLocale => {
  const conventions = readConventions();
  const november22 = new Date(2000, 10, 22).toLocaleDateString(conventions.languageTag);
  return { ...conventions, monthFirst: november22.indexOf('11') < november22.indexOf('22') };
};

/** The phone's clock, week, date and number conventions, and its time zone. */
export const usePhoneLocale = create<PhoneLocale>(readLocale);

export const refreshLocale = () => {
  const locale = readLocale();
  if (!shallow(locale, usePhoneLocale.getState())) usePhoneLocale.setState(locale);
};
