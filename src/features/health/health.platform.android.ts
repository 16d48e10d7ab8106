export { openHealthConnectStore as openHealthStore } from './android/health-connect-store';
