import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Page } from '@/components/Page';
import { useExport } from '@/features/exchange/export.vm';
import { useImport } from '@/features/exchange/import.vm';
import type { PageProps } from '../routes';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { LeaveGuard } from './LeaveGuard';

export const ExchangePage = ({ navigation }: PageProps<'Exchange'>) => {
  const importing = useImport();
  const exporting = useExport();
  // One job at a time: a second picker or share sheet throws, and an export would catch an import half done.
  const busy = importing.busy || exporting.busy;
  const confirm = () => {
    // An earlier export's outcome no longer describes the store.
    exporting.cancel();
    return importing.confirm();
  };

  // A long preview leaves the page scrolled past the shorter step that follows it.
  const scroller = useRef<ScrollView>(null);
  const step = importing.job?.state;
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  return (
    <Page title="Export/Import" onBack={navigation.goBack} scrollRef={scroller}>
      <ImportCard model={{ ...importing, confirm }} disabled={busy} onDone={() => navigation.popTo('Timeline')} />
      <ExportCard model={exporting} disabled={busy} />
      {step === 'writing' && <LeaveGuard />}
    </Page>
  );
};
