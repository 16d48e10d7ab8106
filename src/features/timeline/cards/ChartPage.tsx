import { DayPage, type DayActions } from '../day/DayPage';
import { MonthPage } from '../days/MonthPage';
import { WeekPage } from '../days/WeekPage';
import type { ChartPageProps } from '../page.types';
import type { TimelineView } from '../timeline.vm';

/** The chart of one period, in whichever view. */
export const ChartPage = ({
  view,
  actions,
  ...page
}: ChartPageProps & { view: TimelineView; actions?: DayActions }) => {
  if (view.unit === 'day')
    return <DayPage {...page} {...actions} visible={page.role === 'neighbour' ? undefined : view} />;
  return view.unit === 'week' ? <WeekPage {...page} /> : <MonthPage {...page} />;
};
