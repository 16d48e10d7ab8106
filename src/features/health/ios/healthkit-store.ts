import { openSettings } from 'expo-linking';
import type { HealthStore } from '../health.types';
import { readAccess, requestAccess } from './access';
import { deleteSample, findCarbs, listCarbs, writeCarbs } from './carbs';
import { extent, query, readableSince } from './reads';
import { writeBatch } from './writes';

export const openHealthKitStore = async (): Promise<HealthStore> => ({
  access: readAccess,
  requestAccess,
  openSettings,
  query,
  extent,
  readableSince,
  findCarbs,
  listCarbs,
  writeCarbs,
  deleteSample,
  writeBatch,
});
