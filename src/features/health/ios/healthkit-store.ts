import { openSettings } from 'expo-linking';
import type { HealthStore } from '../health.types';
import { readAccess, requestAccess } from './access';
import { extent, findCarbs, query } from './reads';
import { deleteSample, writeBatch, writeCarbs } from './writes';

export const openHealthKitStore = async (): Promise<HealthStore> => ({
  access: readAccess,
  requestAccess,
  openSettings,
  query,
  extent,
  findCarbs,
  writeCarbs,
  deleteSample,
  writeBatch,
});
