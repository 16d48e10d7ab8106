import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/announcement';
import { useHandle } from '../../handles';
import type { FocusLayout } from './focus.types';
import { Cursor, RING, ringAround, Selection, Stroke } from './Pointers';
import { Readout } from './Readout';

const StillMarks = ({ readout, name, cursor, point, selection, underline }: FocusLayout) => {
  const handle = useHandle();
  return (
    <>
      {selection && <Selection {...selection} />}
      {underline && <Stroke testID={handle('chart-selection')} {...underline} />}
      {cursor && <Cursor parts={cursor} />}
      {point && <View testID={handle('chart-ring')} style={[RING, ringAround(point)]} />}
      {readout && <Readout {...readout} name={name} />}
    </>
  );
};

type FocusMarksProps = FocusLayout & {
  alsoSaid?: string[];
  /** Shown in place of the still marks. */
  children?: ReactNode;
};

/** Plain views over the chart, so that following a finger never redraws it. */
export const FocusMarks = ({ alsoSaid = [], children, ...marks }: FocusMarksProps) => (
  <View {...useAnnouncement(marks.readout?.lines.concat(alsoSaid).join('. ') ?? '')} style={styles.layer}>
    {children ?? <StillMarks {...marks} />}
  </View>
);

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
