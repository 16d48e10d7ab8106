import { ActionButton } from '@/components/ActionButton';
import { GlyphButton } from '@/components/GlyphButton';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dayOf } from '@/lib/time/calendar';
import { ChartFooter } from '@/ui-kit/ChartFooter';
import { usePeriodRead } from '../../reads/reads.vm';
import { chosenDate, timeline, useTimeline } from '../../timeline.store';
import type { PartProps } from '../../view.types';
import { listed } from '../../wording/period-wording';
import { averageLabel, dayName, partialNote, rangeEnds } from '../daily-ranges/days-wording';
import { stepChosenDay } from './step-day';

/** A finger cannot pick one bar out of narrower ones, so arrows help. */
const NARROWEST_PICKED = 6;

export const ChosenDay = ({ shown: { period }, width }: PartProps) => {
  const date = useTimeline(chosenDate);
  const { data } = usePeriodRead(period);
  const display = useGlucoseDisplay();
  const day = data?.summaries.find((summary) => summary.date === date);
  const range =
    day &&
    rangeEnds(day, display)
      .map(({ text }) => text)
      .join('–');
  const detail = day ? listed(range, averageLabel(day, display), partialNote(day)) : listed(data && 'no readings');
  const title = dayName(dayOf(date), period, usePhoneLocale());
  const hasArrows = width / period.days.length < NARROWEST_PICKED;
  return (
    <ChartFooter name="selected-day" title={title} announcement={`${title}, ${detail}`} detail={detail}>
      {hasArrows && (
        <>
          <GlyphButton
            testID="selected-previous"
            glyph="chevron-back"
            label="Select the day before"
            onPress={() => stepChosenDay(period, -1)}
          />
          <GlyphButton
            testID="selected-next"
            glyph="chevron-forward"
            label="Select the day after"
            onPress={() => stepChosenDay(period, 1)}
          />
        </>
      )}
      <ActionButton
        testID="open-day"
        kind="link"
        label={hasArrows ? 'Open' : 'Open day ›'}
        aria-label="Open day"
        onPress={() => timeline().openDay(date)}
      />
    </ChartFooter>
  );
};
