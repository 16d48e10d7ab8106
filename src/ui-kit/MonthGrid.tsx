import { StyleSheet, View } from 'react-native';
import type { GlyphName } from '@/components/Glyph';
import { GlyphButton } from '@/components/GlyphButton';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { useIsLargeText, Words } from '@/components/Words';
import { useAnnouncement } from '@/lib/announcement';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { firstDateOf, periodOf, shiftDate, type DateKey, type LocalDay } from '@/lib/time/calendar';
import { dateLabel, monthLabel, weekdayLabel } from '@/lib/time/labels';
import { corners, gaps, palette } from '@/styles/tokens';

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
  const locale = usePhoneLocale();
  const isLarge = useIsLargeText();
  const { days, from } = periodOf('month', month, locale.firstWeekday);
  const firstWeek = periodOf('week', month, locale.firstWeekday).days;
  const lastMonth = firstDateOf('month', today, locale.firstWeekday);

  const arrow = (count: number, unit: string, glyph: GlyphName) => {
    const wanted = shiftDate(month, count, 'month');
    const target = wanted > lastMonth ? lastMonth : wanted;
    const name = `${count < 0 ? 'Previous' : 'Next'} ${unit}`;
    return <GlyphButton glyph={glyph} label={name} disabled={target === month} onPress={() => onMonth(target)} />;
  };
  const cell = ({ date, from }: LocalDay, index: number) => {
    const [isChosen, isDotted] = [date === chosen, dotted.includes(date)];
    return (
      <Tappable
        key={date}
        testID={`calendar-day-${date}`}
        aria-label={`${dateLabel(from, locale)}${isDotted ? ', has readings' : ''}`}
        disabled={date > today}
        onPress={() => onPick(date)}
        style={[styles.column, styles.cell, date === today && styles.today, isChosen && styles.chosen]}
      >
        <Words size={isLarge ? 'axis' : 'body'} weight="medium" color={isChosen ? palette.onDark : palette.ink}>
          {index + 1}
        </Words>
        <View style={[styles.dot, isDotted && { backgroundColor: isChosen ? palette.onDark : palette.teal }]} />
      </Tappable>
    );
  };

  const title = (
    <Words
      testID="calendar-month"
      role="heading"
      size="title"
      weight="bold"
      centered
      {...useAnnouncement(monthLabel(from))}
    >
      {monthLabel(from)}
    </Words>
  );

  return (
    <Panel flush style={styles.card}>
      {isLarge && title}
      <View style={styles.row}>
        {arrow(-12, 'year', 'play-back-outline')}
        {arrow(-1, 'month', 'chevron-back')}
        <View style={styles.fill}>{!isLarge && title}</View>
        {arrow(1, 'month', 'chevron-forward')}
        {arrow(12, 'year', 'play-forward-outline')}
      </View>
      <View style={styles.row} aria-hidden>
        {firstWeek.map((day) => (
          <Words key={day.date} size="caption" color={palette.quiet} centered style={styles.column}>
            {weekdayLabel(day.from).slice(0, isLarge ? 1 : 3)}
          </Words>
        ))}
      </View>
      <View style={styles.grid}>
        {firstWeek.map(({ date }) => date < month && <View key={date} style={styles.column} />)}
        {days.map(cell)}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: gaps.sm, gap: gaps.sm, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  // Just under a seventh, so that rounding never wraps a week's last day.
  column: { width: '14.28%' },
  cell: { alignItems: 'center', minWidth: 0, borderRadius: corners.md, borderWidth: 1, borderColor: palette.card },
  today: { borderColor: palette.teal },
  chosen: { backgroundColor: palette.teal },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
