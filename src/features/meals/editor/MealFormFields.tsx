import { DateTimeField } from '@/components/DateTimeField';
import { TextField } from '@/components/TextField';
import { STORE_WORDS } from '@/features/health/store-words';
import { useClock } from '@/lib/time/clock.store';
import { MINUTE } from '@/lib/time/span';
import { NOTE_LIMIT, noteLength } from '../meal.validation';
import type { MealEditor } from './editor.vm';

type MealFormFieldsProps = { editor: MealEditor };

export const MealFormFields = ({ editor: { fields, errors, setField } }: MealFormFieldsProps) => {
  const now = useClock((clock) => clock.now);
  return (
    <>
      <DateTimeField
        testID="meal-time"
        label="Time"
        mode="datetime"
        value={fields.time}
        // The clock moves once a minute.
        maximum={Math.max(now + MINUTE, fields.time)}
        error={errors.time}
        onChange={(time) => setField('time', time)}
      />
      <TextField
        testID="meal-carbs"
        label="Carbs (g)"
        placeholder="Optional"
        inputMode="decimal"
        hint={`Carbs are saved to ${STORE_WORDS.name}, where other apps can read them.`}
        value={fields.carbs}
        error={errors.carbs}
        onChangeText={(carbs) => setField('carbs', carbs)}
      />
      <TextField
        testID="meal-note"
        label="Note"
        placeholder="Optional"
        multiline
        hint={`${noteLength(fields.note)} of ${NOTE_LIMIT} characters`}
        value={fields.note}
        error={errors.note}
        onChangeText={(note) => setField('note', note)}
      />
    </>
  );
};
