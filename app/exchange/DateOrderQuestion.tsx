import { ActionButton } from '@/components/ActionButton';
import { AlertWords } from '@/components/AlertWords';
import { DATE_ORDERS, type DateReadings } from '@/features/exchange/csv/formats/date-order';
import type { DateOrder } from '@/features/exchange/csv/formats/format.types';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dateSpanLabel } from '@/lib/time/labels';

const CHOICES = {
  dayFirst: { label: 'Day first', testID: 'import-day-first' },
  monthFirst: { label: 'Month first', testID: 'import-month-first' },
};

type DateOrderQuestionProps = { readings: DateReadings; disabled: boolean; onChoose: (order: DateOrder) => void };

export const DateOrderQuestion = ({ readings, disabled, onChoose }: DateOrderQuestionProps) => {
  const locale = usePhoneLocale();
  return (
    <>
      <AlertWords>
        This LibreView file does not show whether the day or the month comes first. When are its readings from?
      </AlertWords>
      {DATE_ORDERS.map((order) => (
        <ActionButton
          key={order}
          testID={CHOICES[order].testID}
          label={`${CHOICES[order].label}: ${dateSpanLabel(readings[order], locale)}`}
          disabled={disabled}
          onPress={() => onChoose(order)}
        />
      ))}
    </>
  );
};
