import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/announcement';
import { gaps, palette } from '@/styles/tokens';
import { useHandle } from '../../handles';
import { CURSOR, Cursor, ringAround } from './Cursor';
import type { FocusLayout } from './focus.types';
import { Readout } from './Readout';

type FocusMarksProps = FocusLayout & {
  name?: string;
  alsoSaid?: string[];
  /** Shown in place of the still marks. */
  children?: ReactNode;
};

/** Plain views over the chart, so that following a finger never redraws it. */
export const FocusMarks = ({ name, alsoSaid = [], children, ...layout }: FocusMarksProps) => {
  const { readout, cursor, point, selection, underline } = layout;
  const handle = useHandle();
  return (
    <View {...useAnnouncement(readout?.lines.concat(alsoSaid).join('. ') ?? '')} style={styles.layer}>
      {children ?? (
        <>
          {selection && <View testID={handle('chart-selection')} style={[styles.selection, selection]} />}
          {underline && <View testID={handle('chart-selection')} style={[CURSOR.line, underline]} />}
          <Cursor parts={cursor} />
          {point && <View testID={handle('chart-ring')} style={[CURSOR.ring, ringAround(point)]} />}
          {readout && <Readout {...readout} name={name} />}
        </>
      )}
    </View>
  );
};

const overlay = { position: 'absolute', pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  layer: { ...overlay, inset: 0 },
  selection: { ...overlay, borderRadius: gaps.xs, backgroundColor: palette.ink, opacity: 0.09 },
});
