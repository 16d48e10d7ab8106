import { openSettings } from 'expo-linking';
import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  PermissionStatus,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import type { Photo, PhotoAccess, PhotoLibrary } from '../photo.types';

// An id can come from the cloud, and an image view would fetch any address that it is given.
const LOCAL_ID = /^(ph:\/\/|content:\/\/media\/)/;

const readPermission = () => getPermissionsAsync(false, ['photo']);

const access = async (): Promise<PhotoAccess> => {
  const { granted, status, accessPrivileges } = await readPermission();
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  return status === PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
};

const toPhoto = (id: string, creationTime: number | null): Photo => ({ id, takenAt: creationTime || null });

// A query does not check permission by itself.
const list = async (narrow: (images: Query) => Query) => {
  if (!(await readPermission()).granted) return [];
  const assets = await narrow(new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)).exeForMetadata();
  return assets.map(({ id, creationTime }) => toPhoto(id, creationTime));
};

export const mediaLibrary: Omit<PhotoLibrary, 'pick'> = {
  access,

  async widenAccess() {
    const { accessPrivileges, granted, canAskAgain } = await readPermission();
    if (accessPrivileges === 'limited') await presentPermissionsPicker(['photo']);
    else if (!granted) await (canAskAgain ? requestPermissionsAsync(false, ['photo']) : openSettings());
  },

  watch(listener) {
    const subscription = addListener(listener);
    return () => subscription.remove();
  },

  async takenBetween({ from, to }) {
    // iOS compares exact times but reports them rounded, so ask for a millisecond more and clip.
    const photos = await list((images) =>
      images
        .gte(AssetField.CREATION_TIME, Math.floor(from) - 1)
        .lt(AssetField.CREATION_TIME, Math.ceil(to))
        .orderBy({ key: AssetField.CREATION_TIME, ascending: true }),
    );
    return photos.filter(({ takenAt }) => takenAt !== null && takenAt >= from && takenAt < to);
  },

  newest: (offset, limit) =>
    list((images) => images.orderBy({ key: AssetField.CREATION_TIME, ascending: false }).offset(offset).limit(limit)),

  async find(id) {
    if (!LOCAL_ID.test(id) || !(await readPermission()).granted) return null;
    try {
      const asset = new Asset(id);
      const creationTime = await asset.getCreationTime();
      // On Android a missing photo looks undated; only asking for its name fails.
      if (!creationTime) await asset.getFilename();
      return toPhoto(id, creationTime);
    } catch {
      return null;
    }
  },

  uriOf: async ({ id }) => id,
};
