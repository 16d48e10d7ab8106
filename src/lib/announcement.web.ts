import type { UseAnnouncement } from './announcement.types';

export const useAnnouncement: UseAnnouncement = (_words, occasion) =>
  occasion === 'alert' ? { role: 'alert' } : { 'aria-live': 'polite' };
