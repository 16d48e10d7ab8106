import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { useGlucoseDisplay } from '@/features/glucose/unit.vm';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { gaps, metrics } from '@/styles/tokens';
import { ChartKey } from '@/ui-kit/chart/ChartKey';
import { ChartFooter } from '@/ui-kit/ChartFooter';
import { timeline } from '../../timeline.store';
import type { PartProps } from '../../view.types';
import { describeDaysOutside, halfHourLabel } from './profile-wording';
import { useChosenHalfHour, useProfile } from './profile.vm';
import { briefKey } from './ProfileKey';

/** The selected half hour, or without one what the shapes mean. */
export const ChosenTime = ({ shown }: PartProps) => {
  const { profile } = useProfile(shown.period);
  const chosen = useChosenHalfHour(profile);
  const display = useGlucoseDisplay();
  const locale = usePhoneLocale();
  if (!chosen) return <ChartKey entries={briefKey(profile)} style={styles.key} />;
  return (
    <ChartFooter
      name="selected-time"
      title={halfHourLabel(chosen, locale)}
      detail={describeDaysOutside(chosen, display, locale)}
    >
      <ActionButton testID="clear-time" kind="link" label="Clear" onPress={() => timeline().chooseMinute(null)} />
    </ChartFooter>
  );
};

const styles = StyleSheet.create({
  key: { alignContent: 'center', minHeight: metrics.touch, paddingHorizontal: gaps.md, paddingBottom: gaps.xs },
});
