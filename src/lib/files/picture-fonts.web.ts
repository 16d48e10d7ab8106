import Ionicons from '@expo/vector-icons/Ionicons';
import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import medium from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { typefaces } from '@/styles/tokens';

// A picture holds none of the person's own words, so Inter's Latin letters do, at a fourteenth of its size.
const FONT_URLS = {
  [typefaces.regular]: regular,
  [typefaces.medium]: medium,
  [typefaces.bold]: bold,
  ...Ionicons.font,
};

const dataUrlOf = async (url: string) => {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(url)).blob());
  await new Promise((resolve) => (reader.onloadend = resolve));
  return reader.result;
};

/** A rule for each font that an element uses, with the font inside it, because an image can load nothing. */
export const embeddedFontsFor = (element: HTMLElement) => {
  const used = new Set(Array.from(element.querySelectorAll('[dir]'), (text) => getComputedStyle(text).fontFamily));
  return Promise.all(
    Object.entries(FONT_URLS)
      .filter(([family]) => used.has(family))
      .map(async ([family, url]) => `@font-face { font-family: ${family}; src: url(${await dataUrlOf(String(url))}) }`),
  );
};
