export { DayChart as Chart } from './DayChart';
export { DayControls as Controls } from './DayControls';
export { DayKey as Key } from './DayKey';
export { DayList as List } from './list/DayList';
