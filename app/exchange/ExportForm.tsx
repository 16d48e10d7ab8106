import { View } from 'react-native';
import { AlertWords } from '@/components/AlertWords';
import { CheckRow } from '@/components/CheckRow';
import { DateTimeField } from '@/components/DateTimeField';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import { TYPE_LABELS } from '@/features/exchange/access';
import { RECORD_TYPES } from '@/features/exchange/entry';
import type { ExportChoices, ExportErrors } from '@/features/exchange/export.validation';
import { dateKeyAt, dayOf } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { palette } from '@/styles/tokens';

const DATE_OPTIONS = [
  { value: 'all', label: 'All', testID: 'export-all' },
  { value: 'range', label: 'Range', testID: 'export-range' },
] as const;

type ExportFormProps = {
  choices: ExportChoices;
  errors: ExportErrors;
  onChange: (change: Partial<ExportChoices>) => void;
};

export const ExportForm = ({ choices, errors, onChange }: ExportFormProps) => {
  const now = useClock((clock) => clock.now);
  const dayField = (end: 'from' | 'to', label: string, error?: string) => (
    <DateTimeField
      testID={`export-${end}`}
      label={label}
      mode="date"
      value={dayOf(choices[end]).from}
      maximum={now}
      error={error}
      onChange={(time) => onChange({ [end]: dateKeyAt(time) })}
    />
  );
  return (
    <>
      <SegmentedChoice
        label="Dates to export"
        options={DATE_OPTIONS}
        value={choices.dates}
        onChange={(dates) => onChange({ dates })}
      />
      {choices.dates === 'range' && (
        <>
          {dayField('from', 'First day')}
          {dayField('to', 'Last day', errors.to)}
        </>
      )}
      <View>
        {RECORD_TYPES.map((type) => (
          <CheckRow
            key={type}
            testID={`export-${type}`}
            label={TYPE_LABELS[type]}
            checked={choices.types[type]}
            onChange={(checked) => onChange({ types: { ...choices.types, [type]: checked } })}
          />
        ))}
        {errors.types && <AlertWords color={palette.danger}>{errors.types}</AlertWords>}
      </View>
    </>
  );
};
