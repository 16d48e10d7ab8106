import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipFace } from '@/components/ChipChoice';
import { Tappable } from '@/components/Tappable';
import { useTextScale, Words } from '@/components/Words';
import type { GlucoseDisplay } from '@/features/glucose/display';
import { BAND } from '@/features/glucose/rules/band';
import { stripOf } from '@/features/glucose/rules/day-strip';
import type { DaySummary } from '@/features/glucose/rules/day-summary';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import type { DateKey, Period } from '@/lib/time/calendar';
import { timeOfDayTick } from '@/lib/time/labels';
import { gaps, palette, textSizes } from '@/styles/tokens';
import { ChartLabels } from '@/ui-kit/chart/ChartLabels';
import { DayRow } from '@/ui-kit/DayRow';
import { ListCard } from '@/ui-kit/ListCard';
import { keepBetween, labelAt, lineHeightOf, withoutOverlaps } from '../../plot/labels';
import { useTimeline, useTimelineStore } from '../../timeline.store';
import { listed } from '../../wording/period-wording';
import { averageLabel, dayName, describeDay, inBandLabel, partialNote, rangeEnds } from './days-wording';
import { layoutStrip } from './strip-layout';

/** In order of importance. */
const HOURS = [0, 12, 24, 6, 18];

const HourScale = ({ width }: { width: number }) => {
  const locale = usePhoneLocale();
  const fontSize = textSizes.axis * useTextScale();
  const labels = HOURS.map((hour) =>
    keepBetween(labelAt(timeOfDayTick(hour * 60, locale), (width * hour) / 24, 0, fontSize), 0, width),
  );
  return (
    <View style={{ height: lineHeightOf(fontSize) }}>
      <ChartLabels labels={withoutOverlaps(labels)} fontSize={fontSize} />
    </View>
  );
};

type RowProps = {
  day: DaySummary;
  period: Period;
  width: number;
  display: GlucoseDisplay;
  onOpen: (date: DateKey) => void;
};

const Row = memo(function Row({ day, period, width, display, onOpen }: RowProps) {
  const locale = usePhoneLocale();
  return (
    <DayRow
      testID={`day-row-${day.date}`}
      title={dayName(day, period, locale)}
      range={rangeEnds(day, display)}
      detail={listed(averageLabel(day, display), inBandLabel(day, locale), partialNote(day))}
      sentence={describeDay(day, display, locale)}
      width={width}
      strip={layoutStrip(stripOf(day), width)}
      onPress={() => onOpen(day.date)}
    />
  );
});

type DaysListProps = Pick<RowProps, 'period' | 'width' | 'onOpen'> & {
  /** The days to list, and those of them that "Below 70 only" keeps. */
  days: DaySummary[];
  isLow?: (day: DaySummary) => boolean;
  /** Says which days these are, where they are not all. */
  note?: string;
};

/** The days as rows. Each has a strip of its 24 hours, so that a pattern lines up down the page. */
export const DaysList = ({
  days,
  isLow = ({ lowMarks }) => lowMarks > 0,
  note,
  period,
  width: cardWidth,
  onOpen,
}: DaysListProps) => {
  const lowDaysOnly = useTimeline((state) => state.lowDaysOnly);
  const display = useGlucoseDisplay();
  const low = display.figure(BAND.low);
  const width = cardWidth - 2 * gaps.md;
  const rows = lowDaysOnly ? days.filter(isLow) : days;
  const words = [note, days.length > 0 && !rows.length && `None of these days went below ${low}.`]
    .filter(Boolean)
    .join(' ');
  return (
    <ListCard
      testID="days-list"
      title="Days"
      action={
        <Tappable
          testID="low-days-only"
          role="checkbox"
          aria-checked={lowDaysOnly}
          onPress={() => useTimelineStore.setState({ lowDaysOnly: !lowDaysOnly })}
        >
          <ChipFace label={`Below ${low} only`} chosen={lowDaysOnly} />
        </Tappable>
      }
    >
      {words !== '' && (
        <Words size="caption" color={palette.quiet} style={styles.note}>
          {words}
        </Words>
      )}
      {rows.length > 0 && <HourScale width={width} />}
      {rows.map((day) => (
        <Row key={day.date} {...{ day, period, width, display, onOpen }} />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({ note: { paddingBottom: gaps.sm } });
