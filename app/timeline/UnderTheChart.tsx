import { memo, useDeferredValue } from 'react';
import { HistoryHint } from '@/features/health/HistoryHint';
import { useGlucoseIn, useReadAround } from '@/features/timeline/glucose.vm';
import { useDayOverlays } from '@/features/timeline/reads/overlays.vm';
import type { Shown } from '@/features/timeline/shown.vm';
import type { PartProps } from '@/features/timeline/view.types';
import { viewFor } from '@/features/timeline/views';
import { isOneDay, type Period } from '@/lib/time/calendar';
import { LeftOutReadings } from './LeftOutReadings';

const PreloadOverlays = ({ day }: { day: Period }) => {
  useDayOverlays(day);
  return null;
};

/** Keeps a neighbouring period loaded. It draws nothing, so the screen is not drawn again when the data arrives. */
const Preload = ({ period }: { period: Period }) => {
  useReadAround(period);
  return isOneDay(period) && <PreloadOverlays day={period} />;
};

const Lists = memo(function Lists({ shown, width }: PartProps) {
  const { data, figures, leftOut } = useGlucoseIn(shown.period, shown.span);
  const { List } = viewFor(shown);
  return (
    <>
      {leftOut && leftOut.length > 0 && <LeftOutReadings samples={leftOut} />}
      {data && !figures && !shown.zoom && <HistoryHint span={shown.period} />}
      <List shown={shown} width={width} />
      {data && [shown.previous, shown.next].map((period, index) => period && <Preload key={index} period={period} />)}
    </>
  );
});

/** All that can wait until the chart has been drawn. */
export const UnderTheChart = ({ shown, width }: { shown: Shown | null; width: number }) => {
  const listed = useDeferredValue(shown, null);
  return listed && <Lists shown={listed} width={width} />;
};
