import type { Photo, PhotoLibrary } from './photo.types';

/** The photo on this device that a stored reference stands for, or null. */
export const locatePhoto = async (library: PhotoLibrary, { id, takenAt }: Photo, pickedHere: boolean) => {
  // Nothing but its id tells an undated photo from another device's.
  if (takenAt === null) return pickedHere ? library.find(id) : null;
  const sameId = await library.find(id);
  if (sameId?.takenAt === takenAt) return sameId;
  const sameTime = await library.takenBetween({ from: takenAt, to: takenAt + 1 });
  return sameTime.length === 1 ? sameTime[0] : null;
};
