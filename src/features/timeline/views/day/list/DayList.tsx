import { use } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { Words } from '@/components/Words';
import { stepTotal } from '@/features/activity/steps';
import { BAND } from '@/features/glucose/rules/band';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { within } from '@/lib/time/search';
import { spanHolds, spanMiddle } from '@/lib/time/span';
import { gaps, palette } from '@/styles/tokens';
import { EventRow } from '@/ui-kit/EventRow';
import { ListCard } from '@/ui-kit/ListCard';
import { EditMealContext } from '../../../edit-meal.context';
import { timeline } from '../../../timeline.store';
import type { PartProps } from '../../../view.types';
import { hoursLabel, spoken } from '../../../wording/period-wording';
import { isNight } from '../../../zoom';
import { focusedReading } from '../day-actions';
import { mealAtReading } from '../day-content';
import { stepsLabel } from '../day-wording';
import { useDay } from '../day.vm';
import { dayEvents } from './day-events';
import { FramedMeals } from './FramedMeals';

/** In words, all that happened in the span on screen. */
export const DayList = ({ shown: { period, span, zoom } }: PartProps) => {
  const { content, steps, isPending } = useDay(period);
  const { trace, meals, locale } = content;
  const display = useGlucoseDisplay();
  const editMeal = use(EditMealContext);
  // Rows would otherwise move under a finger as each read arrives.
  if (isPending) return null;

  const events = dayEvents(content, span, display);
  const isAllInBand =
    within(trace.readings, span).length > 0 && !events.some(({ kind }) => kind === 'below' || kind === 'above');
  const total = steps && stepTotal(steps, span);
  const walked = total?.count ? { title: stepsLabel(total, locale), time: hoursLabel(zoom, locale) } : null;

  const addMeal = () => {
    const [reading, now] = [focusedReading(), Date.now()];
    editMeal(
      reading
        ? mealAtReading(reading)
        : { time: spanHolds(span, now) ? now : Math.min(now, Math.round(spanMiddle(span))) },
    );
  };

  return (
    <>
      <FramedMeals meals={meals} />
      <ListCard
        testID="day-list"
        title={isNight(span, period.days[0].date) ? 'Through the night' : 'Through the day'}
        action={
          <ActionButton
            testID="add-meal"
            kind="link"
            label="+ Add meal"
            aria-label="Add meal"
            onPress={addMeal}
            style={styles.add}
          />
        }
      >
        {isAllInBand && (
          <Words color={palette.quiet} style={styles.note}>
            No reading is below {display.figure(BAND.low)} or above {display.figure(BAND.high)}.
          </Words>
        )}
        {events.map(({ framing, ...words }, index) => (
          <EventRow key={index} {...words} onPress={() => timeline().frame(...framing)} />
        ))}
        {walked && (
          <EventRow
            {...walked}
            kind="quiet"
            glyph="footsteps"
            testID="steps-total"
            detail=""
            sentence={`${spoken(walked.title, walked.time)}.`}
          />
        )}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({ add: { paddingHorizontal: 0 }, note: { paddingBottom: gaps.md } });
