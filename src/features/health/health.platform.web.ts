export { openEmbeddedStore as openHealthStore } from './browser/embedded-store';
