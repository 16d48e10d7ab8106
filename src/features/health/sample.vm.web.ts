import { usePreference, usePreferences } from '@/lib/preferences';
import { sampleReader } from './browser/sample-reader';
import type { SampleData } from './sample.types';

export const useSampleData = (): SampleData => {
  const { values } = usePreferences();
  const [shown, setShown] = usePreference<boolean>('sampleShown', false);
  const [from, setFrom] = usePreference<number>('sampleShownAt', 0);
  const [to, setTo] = usePreference<number>('sampleRemovedAt', 0);
  return {
    reader: shown ? sampleReader : null,
    async show() {
      await setFrom(Date.now());
      await setShown(true);
    },
    async remove() {
      // Asked now, because an import holds on to this function from before the sample may have been shown.
      if (!values.getState().sampleShown) return;
      await setTo(Date.now());
      await setShown(false);
    },
    wasShown: !shown && from > 0 && from < to ? { from, to } : null,
    forget: () => setFrom(0),
  };
};
