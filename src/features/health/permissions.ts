import type { HealthAccess, Permission } from './health.types';

export const mapTypes = (permissionOf: (type: keyof HealthAccess['read']) => Permission): HealthAccess['read'] => ({
  glucose: permissionOf('glucose'),
  steps: permissionOf('steps'),
  workout: permissionOf('workout'),
  carbs: permissionOf('carbs'),
});

export const forEveryType = (permission: Permission) => mapTypes(() => permission);

export const withoutStore = (availability: Exclude<HealthAccess['availability'], 'ready'>): HealthAccess => ({
  availability,
  read: forEveryType('denied'),
  write: forEveryType('denied'),
  history: 'denied',
});
