import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { newOutgoingFile } from './cache-folders';

/** Time for a phone to draw the views before they are captured. */
const SETTLE_MS = 100;

/** Shares a view as a PNG. The view needs `collapsable={false}` and a solid background. */
export const sharePicture = async (view: RefObject<View | null>, fileName: string) => {
  await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
  // The library's own temporary file could land in Android's external cache, beyond the reach of the sweep.
  const png = await captureRef(view, { format: 'png', result: 'base64' });
  const file = newOutgoingFile(fileName);
  file.write(png, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
};
