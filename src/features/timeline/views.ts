import type { PeriodUnit } from '@/lib/time/calendar';
import type { Shown } from './shown.vm';
import type { TimelineView } from './view.types';
import * as byTime from './views/by-time';
import * as day from './views/day';
import * as month from './views/month';
import * as week from './views/week';

const VIEWS: TimelineView[] = [
  { units: ['day'], chart: 'curve', label: 'Curve', zooms: true, slides: true, ...day },
  { units: ['week'], chart: 'by-day', label: 'By day', ...week },
  { units: ['month'], chart: 'by-day', label: 'By day', slides: true, ...month },
  { units: ['week', 'month'], chart: 'by-time', label: 'By time', slides: true, ...byTime },
];

export const viewsOf = (unit: PeriodUnit) => VIEWS.filter(({ units }) => units.includes(unit));

export const viewFor = ({ unit, chart }: Shown) =>
  viewsOf(unit).find((view) => view.chart === chart) ?? viewsOf(unit)[0];
