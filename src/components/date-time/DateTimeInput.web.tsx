import moment from 'moment';
import { useState } from 'react';
import { fieldBox, useFieldText } from '../FieldFrame';
import type { DateTimeFieldProps } from './date-time.types';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export const DateTimeInput = ({ label, mode, value, maximum, error, testID, onChange }: DateTimeFieldProps) => {
  const { type, format } = INPUTS[mode];
  const font = useFieldText();
  // Half-typed text is no time yet. It stays until the field is left, which shows the value again.
  const [typed, setTyped] = useState<string | null>(null);

  const take = (text: string) => {
    setTyped(text);
    const chosen = moment(text, moment.ISO_8601);
    // A year is typed a digit at a time.
    if (chosen.isValid() && chosen.year() >= 1000) onChange(chosen.valueOf());
  };

  return (
    <input
      type={type}
      aria-label={label}
      aria-invalid={Boolean(error)}
      data-testid={testID}
      value={typed ?? (value === null ? '' : moment(value).format(format))}
      max={moment(maximum).format(format)}
      onChange={(event) => take(event.target.value)}
      onBlur={() => setTyped(null)}
      // The input cannot wrap, so large text gives way to the screen's width.
      style={{ ...fieldBox(Boolean(error)), ...font, fontSize: `min(${font.fontSize}px, 6vw)`, ...BROWSER_RESET }}
    />
  );
};

const BROWSER_RESET = { boxSizing: 'border-box', width: '100%', minWidth: 0, borderStyle: 'solid' } as const;
