import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { UseAnnouncement } from './announcement.types';

/** Words that follow a finger are spoken once it rests. */
const SETTLE_MS = 300;

// Queued, or iOS would drop the words for the name of the button that was just pressed.
const speak = (words: string) => AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });

/** On a phone neither `aria-live` nor the alert role makes a sound. */
export const useAnnouncement: UseAnnouncement = (words, occasion = 'change') => {
  const shown = useRef(occasion === 'change' ? words : '');
  useEffect(() => {
    if (words === shown.current) return;
    shown.current = words;
    if (!words) return;
    if (occasion === 'alert') return void speak(words);
    const timer = setTimeout(() => speak(words), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [words, occasion]);
  return occasion === 'alert' ? { role: 'alert' } : {};
};
