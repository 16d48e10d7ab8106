import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { shortDateLabel } from '@/lib/time/labels';
import { corners, palette } from '@/styles/tokens';
import { ChartCanvas } from '@/ui-kit/chart/ChartCanvas';
import { WeekMarks } from '@/ui-kit/days/WeekMarks';
import { slotWidth } from '../geometry/day-slots';
import { layoutWeek } from '../geometry/week-layout';
import type { ChartPageProps } from '../page.types';
import { useTimelineStore } from '../timeline.store';
import { useDaySlots } from './slots.vm';

export const WeekPage = ({ period, size, role }: ChartPageProps) => {
  const { frame, slots, today, summary } = useDaySlots(period, size);
  const layout = useMemo(() => layoutWeek(frame, slots, today), [frame, slots, today]);
  const openDay = useTimelineStore((state) => state.openDay);
  const locale = usePhoneLocale();
  const isCurrent = role === 'current';
  const width = slotWidth(frame, slots);
  return (
    <View>
      <ChartCanvas frame={frame} height={layout.height} labels={layout.labels} summary={summary} handles={isCurrent}>
        <WeekMarks frame={frame} layout={layout} handles={isCurrent} />
      </ChartCanvas>
      {isCurrent &&
        slots
          .filter(({ day }) => day.date <= today)
          .map(({ day, x }) => (
            <Tappable
              key={day.date}
              testID={`week-column-${day.date}`}
              aria-label={`Open ${shortDateLabel(day.from, locale)}`}
              onPress={() => openDay(day.date)}
              style={[styles.column, { left: x - width / 2, width }]}
              pressedStyle={styles.pressed}
            />
          ))}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, minWidth: 0, borderRadius: corners.sm },
  pressed: { backgroundColor: palette.ink, opacity: 0.08 },
});
