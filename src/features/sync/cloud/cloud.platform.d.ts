import type { PersonalCloud } from './cloud.types';

/** This platform's personal cloud, or null where the build has none. */
export declare const findPersonalCloud: () => PersonalCloud | null;
