import { MINUTE } from '@/lib/time/span';

/** The browser's stand-in for the share sheet. */
export const download = (content: Blob, name: string) => {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
};
