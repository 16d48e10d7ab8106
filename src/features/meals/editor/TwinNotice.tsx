import { AmberNotice } from '@/components/AmberNotice';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { clockLabel, dateTimeLabel } from '@/lib/time/labels';
import { mealGlimpse } from '../meal-words';
import type { TwinMeal } from './twin.vm';

type TwinNoticeProps = { twin: TwinMeal; onOpen: (mealId: string) => void };

export const TwinNotice = ({ twin: { meal, sharesPhoto }, onOpen }: TwinNoticeProps) => {
  const locale = usePhoneLocale();
  const which = sharesPhoto
    ? `This photo is already in the meal of ${dateTimeLabel(meal.time, locale)}`
    : `A meal is already logged at ${clockLabel(meal.time, locale)}`;
  return (
    <AmberNotice
      compact
      testID="meal-twin"
      message={`${which}: ${mealGlimpse(meal, locale)}`}
      action={{ label: 'Open it', onPress: () => onOpen(meal.id) }}
    />
  );
};
