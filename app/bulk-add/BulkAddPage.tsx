import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { Page } from '@/components/Page';
import { useBulkAdd } from '@/features/meals/bulk-add/bulk-add.vm';
import { DraftList } from '@/features/meals/bulk-add/DraftList';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import type { PageProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';

export const BulkAddPage = ({ navigation }: PageProps<'BulkAdd'>) => {
  const locale = usePhoneLocale();
  const bulk = useBulkAdd();
  const { drafts, untimed, failure, busy } = bulk;
  const { question, leave } = useLeaveGuard(drafts.length > 0, {
    title: 'Discard this list?',
    detail: 'These photos have not been added as meals.',
  });

  const notices = (failure || untimed > 0) && (
    <>
      {failure && <AmberNotice testID="bulk-failure" message={failure} />}
      {untimed > 0 && <AmberNotice message={`Drop or set a time for ${countOf(untimed, 'photo', locale)}.`} />}
    </>
  );
  const footer = drafts.length > 0 && (
    <ActionButton
      testID="bulk-confirm"
      label={`Add ${countOf(drafts.length, 'meal', locale)}`}
      disabled={busy || untimed > 0 || !drafts.length}
      onPress={() => bulk.confirm(leave)}
    />
  );

  return (
    <Page title="Add photos" modal onBack={navigation.goBack} scrolls={false} notices={notices} footer={footer}>
      <DraftList bulk={bulk} />
      {!busy && question}
    </Page>
  );
};
