import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dateLabel, dateTimeLabel } from '@/lib/time/labels';
import { fieldBox } from '../FieldFrame';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import type { DateTimeFieldProps } from './date-time.types';

const VALUE_LABELS = { date: dateLabel, datetime: dateTimeLabel };

type PickerButtonProps = DateTimeFieldProps & { onPress: () => void };

export const PickerButton = ({ label, mode, value, error, testID, onPress }: PickerButtonProps) => {
  const locale = usePhoneLocale();
  const shown = value === null ? 'Choose…' : VALUE_LABELS[mode](value, locale);
  return (
    <Tappable aria-label={`${label}, ${shown}`} testID={testID} onPress={onPress} style={fieldBox(Boolean(error))}>
      <Words size="title">{shown}</Words>
    </Tappable>
  );
};
