export { openHealthKitStore as openHealthStore } from './ios/healthkit-store';
