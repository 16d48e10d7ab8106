import { usePreference } from '@/lib/preferences';
import { sampleReader } from './browser/sample-reader';
import type { SampleData } from './sample.types';

export const useSampleData = (): SampleData => {
  const [shown, setShown] = usePreference<boolean>('sampleShown', false);
  return { reader: shown ? sampleReader : null, show: () => setShown(true), remove: () => setShown(false) };
};
