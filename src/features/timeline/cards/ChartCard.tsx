import { useState } from 'react';
import { Panel } from '@/components/Panel';
import { FailureView } from '@/components/StateViews';
import type { MealEntry } from '@/features/meals/meal.types';
import { messageOf } from '@/lib/errors';
import type { Span } from '@/lib/time/span';
import { SlidingPages } from '@/ui-kit/SlidingPages';
import { DayControls, mealAtReading, type NewMealAt } from '../day/DayControls';
import type { DayActions } from '../day/DayPage';
import { LastReading } from '../day/LastReading';
import { MealChoices } from '../day/MealChoices';
import { SelectedDay } from '../days/SelectedDay';
import type { ChartSize } from '../geometry/frame';
import { useTimelineStore } from '../timeline.store';
import type { TimelineView } from '../timeline.vm';
import { ChartHeading } from './ChartHeading';
import { ChartPage } from './ChartPage';
import { PlotMessage } from './PlotMessage';
import { Preload } from './Preload';

type ChartCardProps = {
  view: TimelineView;
  size: ChartSize;
  /** Without access the chart still holds meals, but cannot say that there is no glucose. */
  unreadable: boolean;
  onEditMeal: (meal: NewMealAt | { mealId: string }) => void;
};

export const ChartCard = ({ view, size, unreadable, onEditMeal }: ChartCardProps) => {
  const { unit, periods, span, zoom, stats, trace, error, retry } = view;
  const step = useTimelineStore((state) => state.step);
  const [group, setGroup] = useState<{ span: Span; meals: MealEntry[] } | null>(null);

  const openMeal = ({ id }: MealEntry) => {
    setGroup(null);
    onEditMeal({ mealId: id });
  };
  const actions: DayActions = {
    onPickReading: (reading) => onEditMeal(mealAtReading(reading)),
    onPickMeals: (meals) => (meals.length === 1 ? openMeal(meals[0]) : setGroup({ span, meals })),
  };
  const renderPage = (offset: number) => {
    const period = [periods.previous, periods.current, periods.next][offset + 1];
    return (
      <>
        {period && (
          <ChartPage
            view={view}
            actions={actions}
            period={period}
            size={size}
            role={offset ? 'neighbour' : 'current'}
          />
        )}
        {!offset && !stats && !unreadable && <PlotMessage view={view} />}
      </>
    );
  };

  return (
    <Panel flush>
      <ChartHeading view={view} />
      {error && !unreadable ? (
        <FailureView
          testID="timeline-error"
          title="Glucose could not be read"
          detail={messageOf(error)}
          onRetry={retry}
        />
      ) : (
        <SlidingPages
          width={size.width}
          period={periods.current}
          enabled={!zoom}
          hasNext={periods.next !== null}
          onStep={step}
          renderPage={renderPage}
        />
      )}
      {trace &&
        [periods.previous, periods.next].map((period, index) => period && <Preload key={index} period={period} />)}
      {group?.span === span && <MealChoices meals={group.meals} onChoose={openMeal} />}
      {unit === 'day' && !periods.next && <LastReading view={view} />}
      {unit === 'day' && <DayControls view={view} onAddMeal={onEditMeal} />}
      {unit === 'month' && <SelectedDay view={view} />}
    </Panel>
  );
};
