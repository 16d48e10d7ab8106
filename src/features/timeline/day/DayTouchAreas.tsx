import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { axisBox } from '../geometry/day-layout';
import { axisGesture, plotGestures, type DayScene } from './day-gestures';
import type { ReactNode } from 'react';

type DayTouchAreasProps = { scene: DayScene; handles: boolean; children: ReactNode };

/** Lets the chart and its time axis be touched. Vertical drags are left to the page. */
export const DayTouchAreas = ({ scene, handles, children }: DayTouchAreasProps) => (
  <>
    <GestureDetector gesture={plotGestures(scene)} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
    <GestureDetector gesture={axisGesture(scene)} touchAction="pan-y">
      <View
        testID={handles ? 'time-axis' : undefined}
        collapsable={false}
        style={[styles.axis, axisBox(scene.frame)]}
      />
    </GestureDetector>
  </>
);

const styles = StyleSheet.create({ axis: { position: 'absolute' } });
