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
  return (
    <Page title="Export/Import" onBack={navigation.goBack}>
      <ImportCard model={{ ...importing, confirm }} disabled={busy} onDone={() => navigation.popTo('Timeline')} />
      <ExportCard model={exporting} disabled={busy} />
      {importing.job?.state === 'writing' && <LeaveGuard />}
    </Page>
  );
};
