import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { mediaLibrary } from './phone/media-library';
import type { PhotoLibrary } from './photo.types';

const pick: PhotoLibrary['pick'] = async (multiple) => {
  // The picker offers every photo, but grants access to none.
  if ((await mediaLibrary.access()) !== 'full') return null;
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    // The picker's copies go unused, so spare it converting them.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const found = await Promise.all(
    (assets ?? []).map(({ assetId }) => (assetId ? mediaLibrary.find(`ph://${assetId}`) : null)),
  );
  const photos = found.filter((photo) => photo !== null);
  return { photos, unreadable: found.length - photos.length };
};

export const openPhotoLibrary = async (): Promise<PhotoLibrary> => ({ ...mediaLibrary, pick });
