import { memo } from 'react';
import { AmberNotice } from '@/components/AmberNotice';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { ComparisonTable } from '@/ui-kit/ComparisonTable';
import { useReadAround } from '../../glucose.vm';
import { usePeriodRead } from '../../reads/reads.vm';
import type { PartProps } from '../../view.types';
import { datesLabel } from '../../wording/period-wording';
import { columnNotes, comparisonRows } from './comparison-rows';

/** The period beside the one just before it. Mount it once the period is read, so that the chart never waits for it. */
export const Comparison = memo(function Comparison({ shown, width }: PartProps) {
  const { read, now } = useReadAround(shown.period);
  const before = usePeriodRead(shown.before);
  const display = useGlucoseDisplay();
  const locale = usePhoneLocale();
  const compared = [
    { period: shown.period, data: read.data },
    { period: shown.before, data: before.data },
  ];
  const columns = compared.map((column) => ({
    title: datesLabel(shown, column.period, locale).replace(/,? \d{4}/g, ''),
    notes: columnNotes(column, now),
  }));
  return (
    <>
      {before.isError && (
        <AmberNotice
          message="The period before could not be read."
          action={{ label: 'Retry', onPress: before.refetch }}
        />
      )}
      <ComparisonTable width={width} columns={columns} rows={comparisonRows(compared, now, display, locale)} />
    </>
  );
});
