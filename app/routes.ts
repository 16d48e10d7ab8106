import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PhotoRoutes } from '@/features/photos/photo-grid.store';

export type Routes = PhotoRoutes & {
  Onboarding: undefined;
  Timeline: undefined;
  Calendar: undefined;
  /** An existing meal, or a new one at a reading, or a new one at a time that the person may change. */
  MealEditor: { mealId: string } | { time: number; reading?: { id: string; mgdl: number } };
  Gallery: undefined;
  BulkAdd: undefined;
  Exchange: undefined;
  Settings: undefined;
  Conflicts: undefined;
  About: undefined;
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
