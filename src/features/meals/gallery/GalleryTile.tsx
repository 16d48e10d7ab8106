import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { clockLabel } from '@/lib/time/labels';
import { gaps, palette } from '@/styles/tokens';
import { photoOf } from '../meal-photo';
import { carbsLabel } from '../meal-words';
import type { MealEntry } from '../meal.types';
import { MealPhoto } from '../MealPhoto';

export type GalleryActions = { onOpen: (meal: MealEntry) => void; onShowOnTimeline: (meal: MealEntry) => void };

type GalleryTileProps = GalleryActions & { meal: MealEntry };

const Tile = ({ meal, onOpen, onShowOnTimeline }: GalleryTileProps) => {
  const locale = usePhoneLocale();
  const photo = photoOf(meal);
  const clock = clockLabel(meal.time, locale);
  return (
    <Panel flush style={styles.tile}>
      <Tappable testID="gallery-meal" onPress={() => onOpen(meal)} style={styles.meal}>
        {photo && <MealPhoto mealId={meal.id} photo={photo} size="tile" style={styles.photo} />}
        <View style={styles.words}>
          <Words weight="bold">
            {clock}
            {meal.carbsG !== null && ` · ${carbsLabel(meal.carbsG, locale)}`}
          </Words>
          {meal.note ? (
            <Words size="caption" color={palette.quiet} numberOfLines={2}>
              {meal.note}
            </Words>
          ) : null}
        </View>
      </Tappable>
      <Tappable
        testID="gallery-show"
        aria-label={`Show on timeline, ${clock}`}
        onPress={() => onShowOnTimeline(meal)}
        style={styles.words}
      >
        <Words size="caption" weight="medium" color={palette.teal}>
          Show on timeline
        </Words>
      </Tappable>
    </Panel>
  );
};

export const GalleryTile = memo(Tile);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: gaps.xs, paddingBottom: 0 },
  meal: { flexGrow: 1, justifyContent: 'flex-start', gap: gaps.sm },
  photo: { aspectRatio: 1 },
  words: { paddingHorizontal: gaps.xs },
});
