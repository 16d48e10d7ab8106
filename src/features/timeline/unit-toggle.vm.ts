import { noteFailure } from '@/components/PassingNote';
import { useGlucoseUnit } from '@/features/glucose/unit.vm';

/** Pressing the unit changes it. */
export const useUnitToggle = () => {
  const [name, setUnit] = useGlucoseUnit();
  const other = name === 'mg/dL' ? 'mmol/L' : 'mg/dL';
  return { name, action: `Change to ${other}`, onPress: () => void setUnit(other).catch(noteFailure) };
};
