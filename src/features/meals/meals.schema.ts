import type { Database } from '@/lib/database/database';
import { migrate } from '@/lib/database/migrate';

const SCHEMA = [
  `CREATE TABLE meals (
     id TEXT PRIMARY KEY, time INTEGER NOT NULL, readingId TEXT, photoAssetId TEXT, photoTakenAt INTEGER,
     note TEXT NOT NULL, carbsG REAL, healthCarbSampleId TEXT, createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL, syncState TEXT NOT NULL);
   CREATE INDEX meals_by_time ON meals (time, id) WHERE deleted = 0;
   CREATE INDEX photo_meals_by_time ON meals (time, id) WHERE photoAssetId IS NOT NULL;
   CREATE TABLE photos_picked_here (
     mealId TEXT NOT NULL, assetId TEXT NOT NULL, PRIMARY KEY (mealId, assetId)) WITHOUT ROWID;
   CREATE TABLE carb_jobs (
     id INTEGER PRIMARY KEY AUTOINCREMENT, mealId TEXT NOT NULL, time INTEGER NOT NULL,
     mayWrite INTEGER NOT NULL, state TEXT NOT NULL DEFAULT 'waiting');
   CREATE INDEX carb_jobs_by_meal ON carb_jobs (mealId);`,
  'CREATE TABLE removed_carbs (mealId TEXT PRIMARY KEY) WITHOUT ROWID',
];

export const migrateMeals = (database: Database) => migrate(database, 'meals', SCHEMA);
