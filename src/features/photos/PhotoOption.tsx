import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dateTimeLabel } from '@/lib/time/labels';
import { corners, gaps, palette } from '@/styles/tokens';
import type { Photo } from './photo.types';
import { PhotoView } from './PhotoView';

type PhotoOptionProps = {
  photo: Photo;
  /** Writes the capture time under the photo. */
  caption: (takenAt: number) => string;
  chosen: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

/** A photo of the library, to choose. */
export const PhotoOption = ({ photo, caption, chosen, onPress, style }: PhotoOptionProps) => {
  const locale = usePhoneLocale();
  const { takenAt } = photo;
  return (
    <Tappable
      testID="photo-option"
      role="checkbox"
      aria-checked={chosen}
      aria-label={takenAt === null ? 'Undated photo' : `Photo of ${dateTimeLabel(takenAt, locale)}`}
      onPress={onPress}
      style={[styles.option, style]}
    >
      <PhotoView photo={photo} pickedHere size="thumbnail" style={styles.square} />
      <Words size="caption" color={palette.quiet} maxScale={1.4} centered>
        {takenAt === null ? 'Undated' : caption(takenAt)}
      </Words>
      {chosen && (
        <View style={styles.tick}>
          <Glyph name="checkmark-circle" size={26} />
        </View>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  option: { gap: gaps.xs, justifyContent: 'flex-start' },
  square: { aspectRatio: 1 },
  tick: {
    position: 'absolute',
    top: gaps.sm,
    right: gaps.sm,
    borderRadius: corners.card,
    backgroundColor: palette.card,
  },
});
