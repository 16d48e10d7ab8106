import { AmberNotice } from '@/components/AmberNotice';
import { mealGlimpse } from '@/features/meals/meal-words';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { useConflicts } from './conflicts.vm';

type LostEditNoticeProps = { /** Leave out for every meal. */ mealId?: string; onReview: () => void };

/** Shows for as long as an edit that lost is kept. */
export const LostEditNotice = ({ mealId, onReview }: LostEditNoticeProps) => {
  const locale = usePhoneLocale();
  const lost = useConflicts().data?.filter(({ entry }) => !mealId || entry.id === mealId);
  if (!lost?.length) return null;
  const edits = lost.length === 1 ? 'An edit' : countOf(lost.length, 'edit', locale);
  const message = mealId
    ? `${edits} of this meal lost to a later change. Kept: ${mealGlimpse(lost[0].entry, locale)}`
    : `${edits} of your meals lost to a later change`;
  return <AmberNotice compact testID="lost-edit" message={message} action={{ label: 'Review', onPress: onReview }} />;
};
