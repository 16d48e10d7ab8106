import { useMutation } from '@tanstack/react-query';
import { AmberNotice } from '@/components/AmberNotice';
import { Panel } from '@/components/Panel';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import { Words } from '@/components/Words';
import { useGlucoseUnit } from '@/features/glucose/unit.vm';
import { explain } from '@/lib/errors';
import { palette } from '@/styles/tokens';

const UNITS = [
  { value: 'mg/dL', label: 'mg/dL', testID: 'unit-mgdl' },
  { value: 'mmol/L', label: 'mmol/L', testID: 'unit-mmol' },
] as const;

export const UnitPanel = () => {
  const [unit, setUnit] = useGlucoseUnit();
  const saving = useMutation({ mutationFn: setUnit });
  return (
    <Panel>
      <Words size="title" weight="medium">
        Glucose unit
      </Words>
      <SegmentedChoice label="Glucose unit" options={UNITS} value={unit} onChange={saving.mutate} />
      <Words color={palette.quiet}>Exported files always use mg/dL.</Words>
      {saving.isError && <AmberNotice message={`The unit was not saved. ${explain(saving.error)}`} />}
    </Panel>
  );
};
