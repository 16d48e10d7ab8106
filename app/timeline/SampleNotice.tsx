import { useIsFocused } from '@react-navigation/native';
import { AmberNotice } from '@/components/AmberNotice';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { noteFailure } from '@/components/PassingNote';
import { useSampleMeals } from '@/features/exchange/sample-meals.vm';
import { useSampleData } from '@/features/health/sample.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import type { Span } from '@/lib/time/span';

const SampleMealsQuestion = ({ wasShown }: { wasShown: Span }) => {
  const { count, failed, remove, keep } = useSampleMeals(wasShown);
  const meals = countOf(count, 'meal', usePhoneLocale());
  if (!count) return null;
  return (
    <ConfirmDialog
      destructive
      title={`Delete ${meals} too?`}
      detail={
        failed
          ? 'Deleting did not work. Try again.'
          : `The sample data is gone. You logged ${meals} while it showed. Deleting cannot be undone.`
      }
      confirmLabel={`Delete ${meals}`}
      cancelLabel="Keep"
      onConfirm={remove}
      onCancel={keep}
    />
  );
};

/** Labels the sample while it shows. Once a tap or an import has removed it, asks about the meals logged on it. */
export const SampleNotice = () => {
  const { reader, remove, wasShown } = useSampleData();
  const isFocused = useIsFocused();
  if (!reader) return wasShown && isFocused ? <SampleMealsQuestion wasShown={wasShown} /> : null;
  return (
    <AmberNotice
      testID="sample-notice"
      message="This is sample data"
      action={{ label: 'Remove', onPress: () => remove().catch(noteFailure) }}
    />
  );
};
