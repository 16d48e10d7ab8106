import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '@/components/DateTimeField';
import { GlyphButton } from '@/components/GlyphButton';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { PhotoView } from '@/features/photos/PhotoView';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { useClock } from '@/lib/time/clock.store';
import { clockLabel, dateLabel, dateTimeLabel } from '@/lib/time/labels';
import { gaps, metrics, palette } from '@/styles/tokens';
import { mealTimeError } from '../meal.validation';
import type { PhotoDraft } from './photo-drafts';

type DraftRowProps = { draft: PhotoDraft; onSetTime: (time: number) => void; onDrop: () => void };

export const DraftRow = ({ draft: { mealId, photo, needsTime, time }, onSetTime, onDrop }: DraftRowProps) => {
  const locale = usePhoneLocale();
  const now = useClock((clock) => clock.now);
  return (
    <Panel testID="bulk-item" style={styles.panel}>
      <View style={styles.row}>
        <PhotoView photo={photo} pickedHere size="thumbnail" style={styles.photo} />
        <View style={styles.words}>
          <Words weight="bold" color={time === null ? palette.danger : palette.ink}>
            {time === null ? 'Needs time' : dateLabel(time, locale)}
          </Words>
          {time !== null && <Words color={palette.quiet}>{clockLabel(time, locale)}</Words>}
        </View>
        <GlyphButton
          testID="bulk-drop"
          glyph="close-circle-outline"
          label={time === null ? 'Drop the undated photo' : `Drop the photo of ${dateTimeLabel(time, locale)}`}
          color={palette.quiet}
          onPress={onDrop}
        />
      </View>
      {needsTime && (
        <DateTimeField
          key={mealId}
          testID="bulk-time"
          label="Time of the meal"
          mode="datetime"
          value={time}
          maximum={now}
          error={time === null ? undefined : mealTimeError(time, now)}
          onChange={onSetTime}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { padding: gaps.sm, gap: gaps.sm, marginTop: gaps.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.md },
  photo: { width: 1.5 * metrics.touch, aspectRatio: 1 },
  words: { flex: 1 },
});
