import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { photoOf } from '@/features/meals/meal-photo';
import type { MealEntry } from '@/features/meals/meal.types';
import { MealPhoto } from '@/features/meals/MealPhoto';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { gaps, palette } from '@/styles/tokens';
import { EditMealContext } from '../../../edit-meal.context';
import { useTimeline } from '../../../timeline.store';
import { describeMeal } from '../day-wording';

const PHOTO = 72;

const FramedMeal = ({ meal }: { meal: MealEntry }) => {
  const editMeal = use(EditMealContext);
  const photo = photoOf(meal);
  return (
    <Panel flush>
      <Tappable testID="framed-meal" onPress={() => editMeal({ mealId: meal.id })} style={styles.card}>
        {photo && <MealPhoto mealId={meal.id} photo={photo} size="thumbnail" style={styles.photo} />}
        <View style={styles.words}>
          <Words weight="medium">{describeMeal(meal, usePhoneLocale())}</Words>
          {meal.note !== '' && (
            <Words size="caption" color={palette.quiet}>
              {meal.note}
            </Words>
          )}
        </View>
        <Words weight="medium" color={palette.teal}>
          Edit
        </Words>
      </Tappable>
    </Panel>
  );
};

/** The meals that the chart frames, just under it. */
export const FramedMeals = ({ meals }: { meals: MealEntry[] }) => {
  const ids = useTimeline(({ focus }) => (focus?.kind === 'meals' ? focus.ids : undefined));
  return meals.filter(({ id }) => ids?.includes(id)).map((meal) => <FramedMeal key={meal.id} meal={meal} />);
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: gaps.md,
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.sm,
  },
  photo: { width: PHOTO, height: PHOTO },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
