import { PanelRow } from '@/components/PanelRow';

export const HealthAccessRow = () => (
  <PanelRow
    testID="health-access"
    title="Health access"
    subtitle="None is needed here. This browser keeps the records that you import."
  />
);
