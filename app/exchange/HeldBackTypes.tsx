import { CheckRow } from '@/components/CheckRow';
import { Words } from '@/components/Words';
import { TYPE_LABELS } from '@/features/exchange/access';
import type { ImportJob } from '@/features/exchange/import-job';
import type { ImportModel } from '@/features/exchange/import.vm';
import { OpenStoreSettings } from '@/features/health/OpenStoreSettings';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';

/** Asks about each type that the store shows none of, since that is also how a refused read looks. */
export const HeldBackTypes = ({ job, onEmpty }: { job: ImportJob; onEmpty: ImportModel['setEmpty'] }) => {
  const locale = usePhoneLocale();
  return (
    <>
      <Words>
        None of these were found in the health store, so reading may be switched off. To avoid doubles, they are left
        out until you confirm:
      </Words>
      {job.heldBack.map(({ type, rows }) => (
        <CheckRow
          key={type}
          testID={`import-has-none-${type}`}
          label={`It has no ${TYPE_LABELS[type].toLowerCase()}. Add ${countOf(rows, 'row', locale)}.`}
          checked={job.emptyTypes.includes(type)}
          onChange={(checked) => onEmpty(type, checked)}
        />
      ))}
      <OpenStoreSettings kind="link" label="Change health access" />
    </>
  );
};
