import type { RefObject } from 'react';
import type { View } from 'react-native';
import { download } from './download.web';

const LEAST_SCALE = 2;

export const sharePicture = async (view: RefObject<View | null>, fileName: string) => {
  // view-shot's browser build calls this library too, but only ever at the screen's own density.
  const { default: html2canvas } = await import('html2canvas');
  const scale = Math.max(LEAST_SCALE, window.devicePixelRatio);
  const picture = view.current as unknown as HTMLElement;
  // The library first copies the whole page, of which only the styles and the picture matter.
  const isNeeded = (element: Element) =>
    document.head.contains(element) || element.contains(picture) || picture.contains(element);
  // It would also copy every computed style of every shape, which takes most of its time. Their markup is enough.
  const ignoreElements = (element: Element) => !isNeeded(element) || element.parentElement instanceof SVGElement;
  const drawings = picture.querySelectorAll('svg');
  const onclone = (_: Document, copy: HTMLElement) =>
    copy.querySelectorAll('svg').forEach((drawing, index) => drawing.replaceWith(drawings[index].cloneNode(true)));
  const canvas = await html2canvas(picture, { scale, ignoreElements, onclone, logging: false });
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!png) throw new Error('The picture could not be drawn.');
  download(png, fileName);
};
