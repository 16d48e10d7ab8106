import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import type { DateTimeFieldProps } from './date-time.types';
import { PickerButton } from './PickerButton';

/** Android has a dialog for a date and another for a time, so `datetime` shows them in turn. */
export const DateTimeInput = (props: DateTimeFieldProps) => {
  const { mode, value, maximum, onChange } = props;
  const { hour12 } = usePhoneLocale();

  const ask = (part: 'date' | 'time', start: number) =>
    DateTimePickerAndroid.open({
      mode: part,
      value: new Date(start),
      is24Hour: !hour12,
      maximumDate: new Date(maximum),
      onValueChange: (_, date) =>
        part === 'date' && mode === 'datetime' ? ask('time', date.getTime()) : onChange(date.getTime()),
    });

  return <PickerButton {...props} onPress={() => ask('date', value ?? Date.now())} />;
};
