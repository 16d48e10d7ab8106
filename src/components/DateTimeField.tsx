import { dateKeyAt, dayOf } from '@/lib/time/calendar';
import { MINUTE } from '@/lib/time/span';
import { DateTimeInput } from './date-time/DateTimeInput';
import type { DateTimeFieldProps } from './date-time/date-time.types';
import { FieldFrame } from './FieldFrame';

/** Gives the start of the chosen day in `date` mode, and of the chosen minute otherwise. */
export const DateTimeField = ({ onChange, ...props }: DateTimeFieldProps) => (
  <FieldFrame label={props.label} error={props.error}>
    <DateTimeInput
      {...props}
      onChange={(time) =>
        onChange(props.mode === 'date' ? dayOf(dateKeyAt(time)).from : Math.floor(time / MINUTE) * MINUTE)
      }
    />
  </FieldFrame>
);
