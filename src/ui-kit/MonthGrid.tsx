import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { DayProps } from 'react-native-calendars/src/calendar/day';
import type { DateData, Theme } from 'react-native-calendars/src/types';
import { GlyphButton } from '@/components/GlyphButton';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { useAnnouncement } from '@/lib/announcement';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dayOf, periodOf, shiftDate, type DateKey } from '@/lib/time/calendar';
import { dateLabel, monthLabel, weekdayLabel } from '@/lib/time/labels';
import { corners, gaps, palette } from '@/styles/tokens';

const THEME: Theme = { calendarBackground: palette.card, weekVerticalMargin: 1 };

const DateCell = ({ date, state, marking, onPress }: Omit<DayProps, 'date'> & { date?: DateData }) => {
  const locale = usePhoneLocale();
  if (!date) return null;
  const color = marking?.selected ? palette.onDark : palette.teal;
  return (
    <Tappable
      testID={`calendar-day-${date.dateString}`}
      aria-label={`${dateLabel(dayOf(date.dateString).from, locale)}${marking?.marked ? ', has readings' : ''}`}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.cell, marking?.today && styles.today, marking?.selected && styles.chosen]}
    >
      <Words weight="medium" color={marking?.selected ? color : palette.ink} maxScale={1.6}>
        {date.day}
      </Words>
      <View style={[styles.dot, marking?.marked && { backgroundColor: color }]} />
    </Tappable>
  );
};

// The grid's own header is a slider to screen readers, with buttons inside that they cannot reach.
const NoHeader = () => null;

type MonthGridProps = {
  /** The month's first date. */
  month: DateKey;
  chosen: DateKey;
  today: DateKey;
  dotted: DateKey[];
  onMonth: (month: DateKey) => void;
  onPick: (date: DateKey) => void;
};

export const MonthGrid = ({ month, chosen, today, dotted, onMonth, onPick }: MonthGridProps) => {
  const { firstWeekday } = usePhoneLocale();
  const marks = [...dotted, chosen, today].map((date) => [
    date,
    { marked: dotted.includes(date), selected: date === chosen, today: date === today },
  ]);
  const arrow = (
    count: number,
    unit: string,
    glyph: 'chevron-back' | 'chevron-forward' | 'play-back-outline' | 'play-forward-outline',
  ) => {
    const target = shiftDate(month, count, 'month');
    const name = `${count < 0 ? 'Previous' : 'Next'} ${unit}`;
    return <GlyphButton glyph={glyph} label={name} disabled={target > today} onPress={() => onMonth(target)} />;
  };
  const title = monthLabel(dayOf(month).from);
  return (
    <Panel flush style={styles.card}>
      <View style={styles.row}>
        {arrow(-12, 'year', 'play-back-outline')}
        {arrow(-1, 'month', 'chevron-back')}
        <Words
          testID="calendar-month"
          role="heading"
          size="title"
          weight="bold"
          maxScale={1.2}
          centered
          {...useAnnouncement(title)}
          style={styles.fill}
        >
          {title}
        </Words>
        {arrow(1, 'month', 'chevron-forward')}
        {arrow(12, 'year', 'play-forward-outline')}
      </View>
      <View style={styles.row} aria-hidden>
        {periodOf('week', month, firstWeekday).days.map(({ date, from }) => (
          <Words key={date} size="caption" color={palette.quiet} maxScale={1.3} centered style={styles.fill}>
            {weekdayLabel(from)}
          </Words>
        ))}
      </View>
      <Calendar
        key={month}
        current={month}
        maxDate={today}
        firstDay={firstWeekday}
        hideExtraDays
        markedDates={Object.fromEntries(marks)}
        onDayPress={({ dateString }) => onPick(dateString)}
        dayComponent={DateCell}
        customHeader={NoHeader}
        theme={THEME}
        style={styles.grid}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: gaps.sm, gap: gaps.sm, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  cell: {
    alignItems: 'center',
    alignSelf: 'stretch',
    minWidth: 0,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: palette.card,
  },
  today: { borderColor: palette.teal },
  chosen: { backgroundColor: palette.teal },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
