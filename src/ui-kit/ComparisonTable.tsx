import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { useTextScale, Words } from '@/components/Words';
import { useAnnouncement } from '@/lib/announcement';
import { gaps, palette } from '@/styles/tokens';
import { KeyMark } from './chart/ChartKey';
import type { ZoneInk } from './inks';

const COLUMN = 88;
const NARROWEST_NAME = 90;

export type ComparisonRow = {
  testID: string;
  name: string;
  aside?: string;
  meaning: string;
  zone?: ZoneInk;
  values: string[];
};

type ComparisonTableProps = { width: number; columns: { title: string; notes: string[] }[]; rows: ComparisonRow[] };

const lookOf = (column: number) => (column ? { color: palette.quiet } : ({ weight: 'medium' } as const));

const Meaning = ({ words }: { words: string }) => (
  <Words size="caption" color={palette.quiet} style={styles.meaning} {...useAnnouncement(words, 'appear')}>
    {words}
  </Words>
);

/** Plain columns: nothing says which is better. With large text, each name takes a line of its own. */
export const ComparisonTable = ({ width, columns, rows }: ComparisonTableProps) => {
  const [explained, setExplained] = useState<string>();
  const scale = useTextScale();
  const isStacked = (NARROWEST_NAME + columns.length * COLUMN) * scale > width - 2 * gaps.md;
  const cell = [styles.cell, isStacked ? styles.half : { width: COLUMN * scale }];
  return (
    <Panel flush testID="comparison" style={styles.card}>
      <View style={styles.heading}>
        <Words role="heading" weight="bold" style={isStacked ? styles.whole : styles.rest}>
          Compared with before
        </Words>
        {columns.map(({ title, notes }, index) => (
          <Words key={index} size="caption" {...lookOf(index)} style={cell}>
            {title.replace(' – ', ' –\n')}
            <Words size="axis" color={palette.quiet}>
              {notes.map((note) => `\n${note}`)}
            </Words>
          </Words>
        ))}
      </View>
      {rows.map(({ testID, name, aside, meaning, zone, values }) => (
        <View key={testID} style={styles.ruled}>
          <Tappable
            testID={testID}
            aria-expanded={explained === testID}
            aria-label={[name, ...values.map((value, index) => `${columns[index].title}: ${value}`), aside]
              .filter(Boolean)
              .join('. ')}
            onPress={() => setExplained(explained === testID ? undefined : testID)}
            style={styles.row}
          >
            <View style={[styles.name, isStacked ? styles.whole : styles.rest]}>
              {zone && <KeyMark symbol={zone} />}
              <Words style={styles.rest}>
                {name}
                {aside && <Words size="axis" color={palette.quiet}>{`\n${aside}`}</Words>}
              </Words>
            </View>
            {values.map((value, index) => (
              <Words key={index} {...lookOf(index)} style={(index > 0 || isStacked) && cell}>
                {value}
              </Words>
            ))}
          </Tappable>
          {explained === testID && <Meaning words={meaning} />}
        </View>
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: gaps.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', paddingVertical: gaps.md },
  ruled: { borderTopWidth: 1, borderColor: palette.edge },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingVertical: gaps.xs,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: gaps.sm },
  rest: { flex: 1 },
  whole: { width: '100%' },
  half: { width: '50%' },
  cell: { textAlign: 'right' },
  meaning: { paddingBottom: gaps.sm },
});
