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
  const message =
    lost.length === 1
      ? `An edit of ${mealId ? 'this' : 'a'} meal lost to a later one, and is kept: ${mealGlimpse(lost[0].entry, locale)}`
      : `${countOf(lost.length, 'edit', locale)} of ${mealId ? 'this meal' : 'meals'} lost to later ones, and are kept`;
  return <AmberNotice compact testID="lost-edit" message={message} action={{ label: 'Review', onPress: onReview }} />;
};
