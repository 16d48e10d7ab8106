import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import type { MealEntry } from '@/features/meals/meal.types';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { gaps, palette } from '@/styles/tokens';
import { describeMeal } from '../wording/day-wording';

type MealChoicesProps = { meals: MealEntry[]; onChoose: (meal: MealEntry) => void };

/** The meals behind a marker that stands for several, listed under the chart. */
export const MealChoices = ({ meals, onChoose }: MealChoicesProps) => {
  const locale = usePhoneLocale();
  return meals.map((meal) => (
    <Tappable key={meal.id} testID="meal-choice" onPress={() => onChoose(meal)} style={styles.row}>
      <Words weight="medium" color={palette.teal}>
        {describeMeal(meal, locale)}
      </Words>
      {meal.note !== '' && (
        <Words size="caption" color={palette.quiet} numberOfLines={1}>
          {meal.note}
        </Words>
      )}
    </Tappable>
  ));
};

const styles = StyleSheet.create({
  row: { marginHorizontal: gaps.md, paddingVertical: gaps.xs, borderBottomWidth: 1, borderColor: palette.edge },
});
