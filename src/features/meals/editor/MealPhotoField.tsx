import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { FieldFrame } from '@/components/FieldFrame';
import { Words } from '@/components/Words';
import { ChoosePhotosButton } from '@/features/photos/ChoosePhotosButton';
import { PhotoAccessNotice } from '@/features/photos/PhotoAccessNotice';
import { PhotoOption } from '@/features/photos/PhotoOption';
import { usePhotoAccess, useSuggestedPhotos } from '@/features/photos/photos.vm';
import { PhotoView } from '@/features/photos/PhotoView';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { clockLabel } from '@/lib/time/labels';
import { gaps, metrics, palette } from '@/styles/tokens';
import { isSamePhoto } from '../meal-photo';
import { MealPhoto } from '../MealPhoto';
import type { MealEditor } from './editor.vm';

type MealPhotoFieldProps = { editor: MealEditor };

const Suggestions = ({ editor: { fields, photo, setPhoto } }: MealPhotoFieldProps) => {
  const locale = usePhoneLocale();
  const access = usePhotoAccess();
  const { data: photos, isError } = useSuggestedPhotos(fields.time);
  if (isError) return <Words color={palette.danger}>Photos from around this time could not be loaded.</Words>;
  if (!photos || access === 'denied' || access === 'unasked') return null;
  if (photos.length === 1 && isSamePhoto(photos[0], photo)) return null;
  return (
    <>
      <Words size="caption" color={palette.quiet}>
        {photos.length ? 'Taken within 2 hours' : 'No photos were taken within 2 hours.'}
      </Words>
      {photos.length > 0 && (
        <FlatList
          horizontal
          data={photos}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.strip}
          renderItem={({ item }) => (
            <PhotoOption
              photo={item}
              caption={(takenAt) => clockLabel(takenAt, locale)}
              chosen={isSamePhoto(item, photo)}
              onPress={() => setPhoto(isSamePhoto(item, photo) ? null : item)}
              style={styles.suggestion}
            />
          )}
        />
      )}
    </>
  );
};

export const MealPhotoField = ({ editor }: MealPhotoFieldProps) => {
  const { mealId, photo, photoIsNew, setPhoto } = editor;
  const shown = photo && ({ photo, size: 'whole', label: 'Photo of the meal', style: styles.photo } as const);
  return (
    <FieldFrame label="Photo">
      <View style={styles.parts}>
        {shown && (photoIsNew ? <PhotoView pickedHere {...shown} /> : <MealPhoto mealId={mealId} {...shown} />)}
        <PhotoAccessNotice />
        <Suggestions editor={editor} />
        <ChoosePhotosButton
          testID="meal-photo-choose"
          label={photo ? 'Choose another photo' : 'Choose a photo'}
          onChoose={([chosen]) => setPhoto(chosen)}
        />
        {photo && (
          <ActionButton testID="meal-photo-remove" kind="link" label="Remove photo" onPress={() => setPhoto(null)} />
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  parts: { gap: gaps.sm },
  photo: { aspectRatio: 4 / 3 },
  strip: { gap: gaps.sm },
  suggestion: { width: 2 * metrics.touch },
});
