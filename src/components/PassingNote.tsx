import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useAnnouncement } from '@/lib/announcement';
import { explain } from '@/lib/errors';
import { SECOND } from '@/lib/time/span';
import { corners, gaps, palette, shadows } from '@/styles/tokens';
import { Words } from './Words';

const SHOWN_FOR = 2.5 * SECOND;
/** Clears the toolbar, and a page's footer. */
const LIFT = 96;

// An object, so that the same words twice in a row start the time again.
const useNote = create<{ text: string } | null>(() => null);

/** Confirms, for a moment, something that has been done. */
export const showPassingNote = (text: string) => useNote.setState({ text });

/** For a small action that has no place of its own to fail in. */
export const noteFailure = (error: unknown) => showPassingNote(explain(error));

/** The toast. It lies over every screen, and takes no touches. */
export const PassingNote = () => {
  const note = useNote();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!note) return;
    const timer = setTimeout(() => useNote.setState(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [note]);
  return (
    <View {...useAnnouncement(note?.text ?? '')} style={[styles.place, { bottom: bottom + LIFT }]}>
      {note && (
        <View testID="passing-note" style={styles.note}>
          <Words weight="bold" color={palette.onDark} centered>
            {note.text}
          </Words>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  place: { position: 'absolute', left: gaps.lg, right: gaps.lg, alignItems: 'center', pointerEvents: 'none' },
  note: {
    paddingVertical: gaps.md,
    paddingHorizontal: gaps.xl,
    borderRadius: corners.card,
    backgroundColor: palette.ink,
    boxShadow: shadows.floating,
  },
});
