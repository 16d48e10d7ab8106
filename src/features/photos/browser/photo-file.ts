import { hexDigestOf } from '@/lib/files/fingerprint';
import { readCaptureTime } from './capture-time';
import type { PhotoCopy } from './embedded-library';

const LONGEST_SIDE = 1024;

const toSmallCopy = (picture: ImageBitmap) => {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(picture.width * scale);
  canvas.height = Math.ceil(picture.height * scale);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas.toDataURL('image/jpeg', 0.85);
};

/** Null for a file that the browser cannot draw. The id comes from the bytes, so one file is always one photo. */
export const readPhotoFile = async (file: File): Promise<PhotoCopy | null> => {
  const picture = await createImageBitmap(file).catch(() => null);
  if (!picture) return null;
  const bytes = new Uint8Array(await file.arrayBuffer());
  return {
    id: `browser://${await hexDigestOf(bytes)}`,
    takenAt: await readCaptureTime(bytes),
    dataUri: toSmallCopy(picture),
  };
};
