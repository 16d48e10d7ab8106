import type { ComponentType } from 'react';
import type { Period, PeriodUnit } from '@/lib/time/calendar';
import type { Span } from '@/lib/time/span';
import type { ChartSize } from './plot/frame';
import type { Shown } from './shown.vm';

export type ChartProps = { period: Period; span: Span; size: ChartSize };

export type PartProps = { shown: Shown; width: number };

export type TimelineView = {
  /** The periods that it can show. Where several views can, a chip for each chooses, and the first opens. */
  units: PeriodUnit[];
  chart: string;
  label: string;
  /** Drawn for the period on screen, for its neighbours and in the shared picture. */
  Chart: ComponentType<ChartProps>;
  /** Whether a pinch and a double-tap zoom it. */
  zooms?: boolean;
  /** Whether a drag along its axis selects, rather than turning the page. */
  slides?: boolean;
  /** The row over the chart. Without one, the choice of chart and period stands there. */
  Controls?: ComponentType<PartProps>;
  /** One line under the chart, inside its card. */
  Footer?: ComponentType<PartProps>;
  Key: ComponentType<PartProps>;
  List: ComponentType<PartProps>;
};
