import { CarbsNotice } from '@/features/meals/CarbsNotice';

/** What the timeline says about meals and sync. */
export const MealNotices = () => <CarbsNotice />;
