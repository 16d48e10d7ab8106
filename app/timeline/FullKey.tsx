import { Words } from '@/components/Words';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import type { PartProps } from '@/features/timeline/view.types';
import { viewFor } from '@/features/timeline/views';
import { zoneNames } from '@/features/timeline/wording/zone-names';
import { ChartKey } from '@/ui-kit/chart/ChartKey';

/** Explains the marks on the chart, and the colours of the figures' bar. */
export const FullKey = (props: PartProps) => {
  const { Key } = viewFor(props.shown);
  const display = useGlucoseDisplay();
  return (
    <>
      <Key {...props} />
      <Words size="axis" weight="medium">
        Zones, in {display.unit}
      </Words>
      <ChartKey entries={zoneNames(display)} />
    </>
  );
};
