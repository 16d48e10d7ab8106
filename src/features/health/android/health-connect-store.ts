import type { HealthStore } from '../health.types';
import { openSettings, readAccess, requestAccess } from './access';
import { deleteSample, findCarbs, listCarbs, writeCarbs } from './carbs';
import { createQuery, extent, readableSince } from './reads';
import { writeBatch } from './writes';

export const openHealthConnectStore = async (): Promise<HealthStore> => ({
  access: readAccess,
  requestAccess,
  openSettings,
  query: createQuery(),
  extent,
  readableSince,
  findCarbs,
  listCarbs,
  writeCarbs,
  deleteSample,
  writeBatch,
});
