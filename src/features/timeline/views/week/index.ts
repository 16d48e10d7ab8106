export { RangesList as List } from '../daily-ranges/RangesList';
export { WeekChart as Chart } from './WeekChart';
export { WeekKey as Key } from './WeekKey';
