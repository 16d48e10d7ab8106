import { useEffect } from 'react';
import { AmberNotice } from '@/components/AmberNotice';
import { usePhotoLibrary } from './photos.context';
import { usePhotoAccess, useRefreshPhotos, useWidenPhotoAccess } from './photos.vm';

const NOTICES = {
  unasked: { message: 'Allow access to your photos to see them here. They stay in your library.', label: 'Allow' },
  denied: { message: 'Photo access is off, so no photo can be shown. Notes and carbs still save.', label: 'Turn on' },
  limited: { message: 'Only the photos that you selected for this app can be shown.', label: 'Select more' },
};

/** Explains anything short of full access, and offers to widen it. */
export const PhotoAccessNotice = () => {
  const library = usePhotoLibrary();
  const access = usePhotoAccess();
  const widen = useWidenPhotoAccess();
  const refresh = useRefreshPhotos();
  // iOS tells of a wider selection only as a change to the library.
  useEffect(() => (access === 'limited' ? library.watch(refresh) : undefined), [access, library, refresh]);
  if (!access || access === 'full') return null;
  const { message, label } = NOTICES[access];
  return <AmberNotice testID="photo-access" message={message} action={{ label, onPress: () => widen.mutate() }} />;
};
