import { usePreference } from '@/lib/preferences';
import { sampleReader } from './browser/sample-reader';
import type { SampleData } from './sample.types';

export const useSampleData = (): SampleData => {
  const [shown, setShown] = usePreference<boolean>('sampleShown', false);
  const [from, setFrom] = usePreference<number | null>('sampleShownAt', null);
  const [to, setTo] = usePreference<number>('sampleRemovedAt', 0);
  return {
    reader: shown ? sampleReader : null,
    async show() {
      await setFrom(Date.now());
      await setShown(true);
    },
    async remove() {
      if (!shown) return;
      await setTo(Date.now());
      await setShown(false);
    },
    wasShown: !shown && from !== null && from < to ? { from, to } : null,
    forget: () => setFrom(null),
  };
};
