import type { SampleData } from './sample.types';

const NO_SAMPLE: SampleData = { reader: null, show: null, remove: async () => {} };

/** Phones have no sample data. */
export const useSampleData = () => NO_SAMPLE;
