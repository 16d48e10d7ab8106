import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PhotoRoutes } from '@/features/photos/photo-grid.store';
import type { MealToEdit } from '@/features/timeline/edit-meal.context';

export type Routes = PhotoRoutes & {
  Onboarding: undefined;
  Timeline: undefined;
  Calendar: undefined;
  MealEditor: MealToEdit;
  Gallery: undefined;
  BulkAdd: undefined;
  Exchange: undefined;
  Settings: undefined;
  Conflicts: undefined;
  About: undefined;
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
