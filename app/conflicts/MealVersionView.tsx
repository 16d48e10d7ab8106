import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import { carbsLabel } from '@/features/meals/meal-words';
import type { MealContent } from '@/features/meals/meal.types';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import type { PhoneLocale } from '@/lib/locale/locale.types';
import { dateTimeLabel } from '@/lib/time/labels';
import { corners, gaps, palette } from '@/styles/tokens';

const factsOf = ({ time, carbsG, photoAssetId, photoTakenAt }: MealContent, locale: PhoneLocale) =>
  [
    dateTimeLabel(time, locale),
    carbsG !== null && `${carbsLabel(carbsG, locale)} carbs`,
    photoAssetId && (photoTakenAt === null ? 'Undated photo' : `Photo of ${dateTimeLabel(photoTakenAt, locale)}`),
  ].filter(Boolean);

type MealVersionViewProps = { heading: string; meal: MealContent | null };

export const MealVersionView = ({ heading, meal }: MealVersionViewProps) => {
  const locale = usePhoneLocale();
  return (
    <View style={styles.version}>
      <Words weight="bold">{heading}</Words>
      {meal?.note ? <Words selectable>{meal.note}</Words> : null}
      <Words size="caption" color={palette.quiet}>
        {meal ? factsOf(meal, locale).join('\n') : 'The meal was deleted.'}
      </Words>
    </View>
  );
};

const styles = StyleSheet.create({
  version: { gap: gaps.xs, padding: gaps.md, borderRadius: corners.md, backgroundColor: palette.muted },
});
