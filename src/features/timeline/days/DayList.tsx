import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CheckRow } from '@/components/CheckRow';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { BAND } from '@/features/glucose/rules/band';
import type { DaySummary } from '@/features/glucose/rules/day-summary';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { shortDateLabel } from '@/lib/time/labels';
import { gaps, palette } from '@/styles/tokens';
import { DayRow } from '@/ui-kit/days/DayRow';
import { useTimelineStore } from '../timeline.store';
import { describeAverage, describeExtremes, lowNoteOf, rangeLabel } from '../wording/period-wording';

const DayRows = memo(function DayRows({ summaries, lowOnly }: { summaries: DaySummary[]; lowOnly: boolean }) {
  const display = useGlucoseDisplay();
  const locale = usePhoneLocale();
  const openDay = useTimelineStore((state) => state.openDay);
  const shown = summaries.filter(({ lowMarks }) => !lowOnly || lowMarks > 0);
  if (summaries.length && !shown.length) {
    return (
      <Words color={palette.quiet} style={styles.none}>
        No reading in this period is below {display.figure(BAND.low)}.
      </Words>
    );
  }
  return shown.map((summary, index) => {
    const title = shortDateLabel(summary.from, locale);
    const detail = describeAverage(summary, display, locale);
    const lowNote = lowNoteOf(summary, display);
    return (
      <DayRow
        key={index}
        {...{ title, detail, lowNote }}
        date={summary.date}
        range={rangeLabel(summary.stats.min, summary.stats.max, display)}
        unit={display.unit}
        description={[title, describeExtremes(summary, display, locale), display.unit, detail, lowNote].join(', ')}
        onOpen={openDay}
      />
    );
  });
});

const NOT_YET: DaySummary[] = [];

/** The days as rows: the exact figures behind the bars, and what a screen reader reads. */
export const DayList = ({ summaries }: { summaries: DaySummary[] }) => {
  const [lowOnly, setLowOnly] = useState(false);
  const { figure } = useGlucoseDisplay();
  // The rows are under the fold, so the chart is drawn first.
  const listed = useDeferredValue(summaries, NOT_YET);
  return (
    <Panel flush style={styles.card}>
      <CheckRow
        testID="low-days-only"
        label={`Below ${figure(BAND.low)} only`}
        checked={lowOnly}
        onChange={setLowOnly}
      />
      <DayRows summaries={listed} lowOnly={lowOnly} />
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: gaps.md },
  none: { paddingBottom: gaps.md },
});
