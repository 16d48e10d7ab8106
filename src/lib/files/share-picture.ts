import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { newOutgoingFile } from './cache-folders';

type ViewShot = { captureRef(view: RefObject<View | null>, options: object): Promise<string> };
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would type-check the library's own source
const { captureRef }: ViewShot = require('react-native-view-shot');

/** Shares a view as a PNG. The view needs `collapsable={false}` and a solid background. */
export const sharePicture = async (view: RefObject<View | null>, fileName: string) => {
  // The library's own temporary file could land in Android's external cache, beyond the reach of the sweep.
  const png = await captureRef(view, { format: 'png', result: 'base64' });
  const file = newOutgoingFile(fileName);
  file.write(png, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
};
