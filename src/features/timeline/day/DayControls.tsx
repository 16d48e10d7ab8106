import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { GlyphButton } from '@/components/GlyphButton';
import { dayOf } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { spanHolds, spanLength, spanMiddle } from '@/lib/time/span';
import { gaps } from '@/styles/tokens';
import { useFocusStore } from '../focus.store';
import { useTimelineStore } from '../timeline.store';
import type { TimelineView } from '../timeline.vm';
import { magnified, NARROWEST_ZOOM, panned } from '../zoom';

export type NewMealAt = { time: number; reading?: { id: string; mgdl: number } };

export const mealAtReading = ({ time, id, mgdl }: { time: number; id: string; mgdl: number }): NewMealAt => ({
  time,
  reading: { id, mgdl },
});

const focusedReading = () => {
  const { focus } = useFocusStore.getState();
  return focus?.kind === 'reading' ? focus.reading : undefined;
};

type DayControlsProps = { view: TimelineView; onAddMeal: (at: NewMealAt) => void };

/** Buttons for what pinching, panning and tapping do. */
export const DayControls = ({ view: { span, zoom, periods }, onAddMeal }: DayControlsProps) => {
  const zoomTo = useTimelineStore((state) => state.zoomTo);
  const limit = dayOf(useClock((clock) => clock.today)).to;
  const day = periods.current;
  const magnify = (factor: number) =>
    zoomTo(magnified(span, factor, focusedReading()?.time ?? spanMiddle(span), 0.5, day));
  const pan = (direction: number) => zoomTo(panned(span, (direction * spanLength(span)) / 2, day, limit));

  const addMeal = () => {
    const reading = focusedReading();
    const now = Date.now();
    onAddMeal(
      reading ? mealAtReading(reading) : { time: spanHolds(span, now) ? now : Math.min(now, spanMiddle(span)) },
    );
  };

  return (
    <View style={styles.row}>
      <GlyphButton
        testID="zoom-out"
        glyph="remove-circle-outline"
        label="Zoom out"
        disabled={!zoom}
        onPress={() => magnify(0.5)}
      />
      <GlyphButton
        testID="zoom-in"
        glyph="add-circle-outline"
        label="Zoom in"
        disabled={spanLength(span) <= NARROWEST_ZOOM}
        onPress={() => magnify(2)}
      />
      {zoom && (
        <>
          <GlyphButton testID="pan-earlier" glyph="arrow-back" label="Earlier" onPress={() => pan(-1)} />
          <GlyphButton
            testID="pan-later"
            glyph="arrow-forward"
            label="Later"
            disabled={span.to >= limit}
            onPress={() => pan(1)}
          />
        </>
      )}
      <ActionButton testID="add-meal" kind="link" label="Add meal" onPress={addMeal} style={styles.atEnd} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingRight: gaps.xs },
  atEnd: { marginLeft: 'auto' },
});
