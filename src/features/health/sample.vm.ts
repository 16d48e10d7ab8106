import type { SampleData } from './sample.types';

const nothing = async () => {};

const NO_SAMPLE: SampleData = { reader: null, show: null, remove: nothing, wasShown: null, forget: nothing };

/** Phones have no sample data. */
export const useSampleData = () => NO_SAMPLE;
