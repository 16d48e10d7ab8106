import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Words } from '@/components/Words';
import { corners, gaps, palette } from '@/styles/tokens';
import type { Photo, PhotoAccess } from './photo.types';
import { usePhotoAccess, usePhotoUri } from './photos.vm';

export type PhotoViewProps = {
  photo: Photo;
  /** Whether the reference came from this device's library. Undefined while that is being looked up. */
  pickedHere: boolean | undefined;
  /** Leave out where whatever holds the photo carries the label. */
  label?: string;
  /** A `thumbnail` has no room for the placeholder's words. Only a `whole` photo is not cropped to its frame. */
  size: 'thumbnail' | 'tile' | 'whole';
  style?: StyleProp<ViewStyle>;
};

// Short of full access, the photo may well be on this device.
const MISSING: Record<PhotoAccess, string> = {
  full: 'Photo not on this device',
  limited: 'Photo access is limited',
  denied: 'Photo access is off',
  unasked: 'Photo access is off',
};

const WhyMissing = ({ failed }: { failed: boolean }) => {
  const access = usePhotoAccess();
  return (
    <Words size="caption" color={palette.quiet} maxScale={1.5} centered>
      {failed ? 'Photo could not be loaded' : access && MISSING[access]}
    </Words>
  );
};

export const PhotoView = ({ photo, pickedHere, label = '', size, style }: PhotoViewProps) => {
  const { data: uri, isError } = usePhotoUri(photo, pickedHere);
  const [failedUri, setFailedUri] = useState<string>();
  const failed = isError || (uri !== undefined && uri === failedUri);
  return (
    <View style={[styles.frame, style]}>
      {uri && !failed && (
        <Image
          testID="photo"
          source={{ uri }}
          contentFit={size === 'whole' ? 'contain' : 'cover'}
          recyclingKey={photo.id}
          // A disk cache would be a copy of the photo outside the library.
          cachePolicy="memory"
          accessibilityLabel={label}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(uri === null || failed) && (
        <View style={styles.placeholder}>
          <Glyph name="image-outline" color={palette.quiet} size={28} />
          {size !== 'thumbnail' && <WhyMissing failed={failed} />}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', borderRadius: corners.md, backgroundColor: palette.edge },
  placeholder: { alignItems: 'center', gap: gaps.xs, padding: gaps.sm },
});
