import type { HealthStore } from '../health.types';
import { openSettings, readAccess, requestAccess } from './access';
import { deleteSample, findCarbs, listCarbs, writeCarbs } from './carbs';
import { extent, query, readableSince } from './reads';
import { forgetUnreadable } from './unreadable';
import { writeBatch } from './writes';

export const openHealthConnectStore = async (): Promise<HealthStore> => {
  forgetUnreadable();
  return {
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
  };
};
