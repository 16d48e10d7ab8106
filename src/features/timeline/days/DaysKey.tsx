import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '@/components/Panel';
import { BAND, FAR_BELOW } from '@/features/glucose/rules/band';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { gaps } from '@/styles/tokens';
import { ChartKey, type KeyEntry } from '@/ui-kit/days/ChartKey';

const OWN_ENTRIES: Record<'week' | 'month', KeyEntry[]> = {
  week: [
    ['whisker', 'Low to high'],
    ['point', 'Average'],
    ['shares', 'Time below, in, above'],
  ],
  month: [
    ['range', 'Low to high'],
    ['middle', 'Middle half'],
    ['tick', 'Average'],
  ],
};

export const DaysKey = memo(function DaysKey({ unit }: { unit: 'week' | 'month' }) {
  const { figure } = useGlucoseDisplay();
  const entries: KeyEntry[] = [
    ...OWN_ENTRIES[unit],
    ['low', `Below ${figure(BAND.low)}`],
    ['farLow', `Below ${figure(FAR_BELOW)}`],
    ['partial', 'Sensor data under 70%'],
  ];
  return (
    <Panel flush style={styles.card}>
      <ChartKey entries={entries} />
    </Panel>
  );
});

const styles = StyleSheet.create({ card: { paddingHorizontal: gaps.md, paddingVertical: gaps.sm } });
