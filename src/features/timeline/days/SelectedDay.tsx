import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { GlyphButton } from '@/components/GlyphButton';
import { Words } from '@/components/Words';
import { useAnnouncement } from '@/lib/announcement';
import { dayOf, shiftDate } from '@/lib/time/calendar';
import { useClock } from '@/lib/time/clock.store';
import { shortDateLabel } from '@/lib/time/labels';
import { gaps, palette } from '@/styles/tokens';
import { useTimelineStore } from '../timeline.store';
import type { TimelineView } from '../timeline.vm';
import { describeAverage, describeExtremes } from '../wording/period-wording';

/** The month's chosen day, in figures. */
export const SelectedDay = ({ view: { data, display, locale } }: { view: TimelineView }) => {
  const date = useTimelineStore((state) => state.date);
  const { showPlace, openDay } = useTimelineStore.getState();
  const isToday = useClock(({ today }) => today === date);
  const summary = data?.summaries.find((day) => day.date === date);
  const step = (direction: number) => showPlace({ unit: 'month', date: shiftDate(date, direction, 'day') });
  const title = shortDateLabel(dayOf(date).from, locale);
  const extremes = summary ? describeExtremes(summary, display, locale) : data ? 'No readings on this day' : ' ';
  const average = summary ? describeAverage(summary, display, locale) : ' ';
  const spoken = useAnnouncement(`${title}. ${extremes}. ${average}`);
  return (
    <View testID="selected-day" style={styles.card}>
      <View style={styles.row}>
        <GlyphButton
          testID="selected-previous"
          glyph="chevron-back"
          label="Select the day before"
          onPress={() => step(-1)}
        />
        <Words weight="bold" maxScale={1.5} centered {...spoken} style={styles.date}>
          {title}
        </Words>
        <GlyphButton
          testID="selected-next"
          glyph="chevron-forward"
          label="Select the day after"
          disabled={isToday}
          onPress={() => step(1)}
        />
        <ActionButton
          testID="open-day"
          kind="link"
          label="Open day"
          onPress={() => openDay(date)}
          style={styles.atEnd}
        />
      </View>
      <View style={styles.figures} {...spoken}>
        <Words size="caption" weight="medium">
          {extremes}
        </Words>
        <Words size="caption" color={palette.quiet}>
          {average}
        </Words>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderTopWidth: 1, borderColor: palette.edge },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingRight: gaps.xs },
  date: { minWidth: 96 },
  atEnd: { marginLeft: 'auto' },
  figures: { marginTop: -gaps.xs, paddingHorizontal: gaps.md, paddingBottom: gaps.sm },
});
