import type { Span } from '@/lib/time/span';

/** `id` belongs to this device: elsewhere it may be another photo. `takenAt` is null for an undated one. */
export type Photo = { id: string; takenAt: number | null };

export type PhotoAccess = 'full' | 'limited' | 'denied' | 'unasked';

/** `unreadable` counts the chosen files that are no photo of this library. */
export type PhotoChoice = { photos: Photo[]; unreadable: number };

/** Without access, every read finds nothing. */
export type PhotoLibrary = {
  access(): Promise<PhotoAccess>;
  /** Asks for access, or for more of it, or opens the system settings where only they can give it. */
  widenAccess(): Promise<void>;
  /** Calls back when the library's photos change. Gives the function that stops listening. */
  watch(listener: () => void): () => void;
  /** Oldest first. */
  takenBetween(span: Span): Promise<Photo[]>;
  /** A page of the whole library, newest first. */
  newest(offset: number, limit: number): Promise<Photo[]>;
  find(id: string): Promise<Photo | null>;
  /** What an image view loads to show a photo that this library gave. */
  uriOf(photo: Photo): Promise<string>;
  /** Shows the system's picker. Null where that cannot say which photos were chosen, so the app shows its own. */
  pick(multiple: boolean): Promise<PhotoChoice | null>;
  /** Present where the library is made of the app's own copies. */
  copies?: { count(): Promise<number>; deleteAll(): Promise<unknown> };
};
