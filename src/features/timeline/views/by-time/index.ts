export { ChosenTime as Footer } from './ChosenTime';
export { ProfileChart as Chart } from './ProfileChart';
export { ProfileKey as Key } from './ProfileKey';
export { ProfileList as List } from './ProfileList';
