import type { RefObject } from 'react';
import type { View } from 'react-native';
import { download } from './download.web';
import { embeddedFontsFor } from './picture-fonts.web';

const LEAST_SCALE = 2;
/** WebKit misplaces them in an image. */
const NO_SHADOWS = '* { box-shadow: none !important }';

const pageStyles = () =>
  Array.from(document.styleSheets)
    .flatMap(({ cssRules }) => Array.from(cssRules))
    .filter((rule) => rule instanceof CSSStyleRule)
    .map(({ cssText }) => cssText);

/** The browser draws the view's own markup as an image. view-shot's browser build repaints each part, far more slowly. */
export const sharePicture = async (view: RefObject<View | null>, fileName: string) => {
  const picture = view.current as unknown as HTMLElement;
  const scale = Math.max(LEAST_SCALE, window.devicePixelRatio);
  const [width, height] = [picture.offsetWidth, picture.offsetHeight].map((points) => Math.floor(points * scale));

  const copy = document.createElement('div');
  copy.style.cssText = `transform: scale(${scale}); transform-origin: 0 0`;
  copy.append(picture.cloneNode(true));
  const rules = [...pageStyles(), NO_SHADOWS, ...(await embeddedFontsFor(picture))];
  copy.append(Object.assign(document.createElement('style'), { textContent: rules.join('') }));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(copy)}</foreignObject></svg>`;

  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  download(await canvas.convertToBlob(), fileName);
};
