import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { POSSIBLE_MGDL, type GlucoseSample } from '@/features/glucose/rules/reading';
import { listed } from '@/features/timeline/wording/period-wording';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countLabel, countOf, decimalLabel } from '@/lib/locale/numbers';
import { dateTimeLabel } from '@/lib/time/labels';
import { gaps, palette } from '@/styles/tokens';

const MOST_LISTED = 50;

/** Stored values that no mark or figure uses. They are shown as stored, whatever the chosen unit. */
export const LeftOutReadings = ({ samples }: { samples: GlucoseSample[] }) => {
  const [isOpen, setOpen] = useState(false);
  const locale = usePhoneLocale();
  const asStored = (mgdl: number) =>
    Number.isFinite(mgdl) ? `${decimalLabel(Math.round(mgdl * 10) / 10, locale)} mg/dL` : 'not a number';
  const lines = [
    `No figure uses a value outside ${POSSIBLE_MGDL.least}–${POSSIBLE_MGDL.most} mg/dL, or one dated in the future.`,
    ...samples
      .slice(0, MOST_LISTED)
      .map(({ time, mgdl, source }) => listed(dateTimeLabel(time, locale), asStored(mgdl), source)),
    ...(samples.length > MOST_LISTED
      ? [`And ${countLabel(samples.length - MOST_LISTED, locale)} more. An export holds them all.`]
      : []),
  ];
  return (
    <Panel flush style={styles.card}>
      <Tappable testID="left-out" aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.line}>
        <Words weight="medium" style={styles.count}>
          {countOf(samples.length, 'reading', locale)} left out
        </Words>
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tappable>
      {isOpen &&
        lines.map((line, index) => (
          <Words key={index} size="caption" color={index ? palette.ink : palette.quiet} style={styles.sample}>
            {line}
          </Words>
        ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: gaps.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  sample: { paddingBottom: gaps.sm },
});
