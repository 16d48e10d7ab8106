/** What a person enters. Times are in milliseconds since the epoch. */
export type MealContent = {
  /** Places the meal. `readingId` does not, since an import changes reading ids. */
  time: number;
  readingId: string | null;
  photoAssetId: string | null;
  photoTakenAt: number | null;
  note: string;
  carbsG: number | null;
};

export type SyncState = 'pending' | 'synced' | 'conflict';

export type MealEntry = MealContent & {
  id: string;
  /** Belongs to this device, and is never uploaded. */
  healthCarbSampleId: string | null;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
  syncState: SyncState;
};

/** An entry without what belongs to this device's health store. */
export type MealVersion = Omit<MealEntry, 'healthCarbSampleId'>;
