import { memo } from 'react';
import { ChipChoice } from '@/components/ChipChoice';
import { ROLLING_DAYS } from '@/features/timeline/place';
import { timeline } from '@/features/timeline/timeline.store';
import type { PartProps } from '@/features/timeline/view.types';
import { viewFor, viewsOf } from '@/features/timeline/views';

/** Chooses among a unit's charts, and between its calendar period and its rolling ones. */
export const PeriodControls = memo(function PeriodControls({ shown, width }: PartProps) {
  const { unit } = shown;
  const { showChart, showPeriod } = timeline();
  const charts = viewsOf(unit).map((view) => ({
    label: view.label,
    testID: `chart-${view.chart}`,
    chosen: view === viewFor(shown),
    onPress: () => showChart(view.chart),
  }));
  const lengths = [null, ...ROLLING_DAYS[unit]].map((days) => ({
    label: days ? `${days} days` : unit[0].toUpperCase() + unit.slice(1),
    testID: `days-${days ?? 'calendar'}`,
    chosen: days === shown.days,
    onPress: () => days !== shown.days && showPeriod(unit, days),
  }));
  return (
    <>
      <ChipChoice label="Chart" chips={charts} room={width} />
      <ChipChoice label="Period" chips={lengths} room={width} />
    </>
  );
});
