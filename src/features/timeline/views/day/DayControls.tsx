import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ChipChoice, type Chip } from '@/components/ChipChoice';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { HOUR, spanLength } from '@/lib/time/span';
import { gaps, palette } from '@/styles/tokens';
import { timeline, useTimeline } from '../../timeline.store';
import { useUnitToggle } from '../../unit-toggle.vm';
import type { PartProps } from '../../view.types';
import { isNight, nightBefore } from '../../zoom';
import { zoomToLength } from './day-actions';
import { useDayGlucose } from './day.vm';

const ZOOM_HOURS = [3, 6, 12];
const BACK_TO = { day: 'Back', week: 'Week', month: 'Month' };

/** The way back where there is one, and otherwise the unit. */
const Corner = memo(function Corner() {
  const from = useTimeline(({ trail }) => trail.at(-1)?.position.unit);
  const unit = useUnitToggle();
  const { text, ...button } = from
    ? {
        text: `‹ ${BACK_TO[from]}`,
        testID: 'timeline-back',
        'aria-label': `Back to the ${from}`,
        onPress: timeline().goBack,
      }
    : { text: unit.name, 'aria-label': `${unit.name}. ${unit.action}`, onPress: unit.onPress };
  return (
    <Tappable {...button} style={styles.corner}>
      <Words size="caption" weight="medium" color={palette.teal}>
        {text}
      </Words>
    </Tappable>
  );
});

export const DayControls = ({ shown: { period, span, zoom }, width }: PartProps) => {
  const glucose = useDayGlucose(period);
  const { date } = period.days[0];
  const { zoomTo } = timeline();
  const chips: Chip[] = [
    ...ZOOM_HOURS.map((hours) => ({
      label: `${hours} h`,
      testID: `zoom-${hours}h`,
      chosen: spanLength(span) === hours * HOUR,
      onPress: () => zoomToLength(hours * HOUR, span, glucose),
    })),
    { label: '24 h', testID: 'zoom-24h', chosen: !zoom, onPress: () => zoomTo(null) },
    { label: 'Night', testID: 'zoom-night', chosen: isNight(span, date), onPress: () => zoomTo(nightBefore(date)) },
  ];
  return (
    <>
      <Corner />
      <ChipChoice label="Hours shown" chips={chips} room={width} />
    </>
  );
};

const styles = StyleSheet.create({ corner: { paddingLeft: gaps.sm } });
