import { Page } from '@/components/Page';
import { useImport } from '@/features/exchange/import.vm';
import type { PageProps } from '../routes';
import { ImportCard } from './ImportCard';

export const ExchangePage = ({ navigation }: PageProps<'Exchange'>) => {
  const importing = useImport();
  return (
    <Page title="Export/Import" onBack={navigation.goBack}>
      <ImportCard model={importing} disabled={importing.busy} onDone={() => navigation.popTo('Timeline')} />
    </Page>
  );
};
