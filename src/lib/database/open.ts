import { openDatabaseAsync } from 'expo-sqlite';
import { claimDatabase } from './claim';
import { createDatabase } from './database';

export const openAppDatabase = async () => {
  await claimDatabase();
  return createDatabase(await openDatabaseAsync('glucose-timeline.db'));
};
