export { RangesList as List } from '../daily-ranges/RangesList';
export { ChosenDay as Footer } from './ChosenDay';
export { MonthChart as Chart } from './MonthChart';
export { MonthKey as Key } from './MonthKey';
