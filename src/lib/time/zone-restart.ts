import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { usePhoneLocale } from '@/lib/locale/locale.store';

const zoneAtLaunch = usePhoneLocale.getState().zone;

/**
 * Hermes keeps the time zone that it started in, so after a journey every local time would be the old zone's.
 * Only a restart clears that, and it waits for a moment when nothing typed can be lost.
 */
export const useRestartInNewZone = (canRestart: boolean) => {
  const hasMoved = usePhoneLocale(({ zone }) => zone !== zoneAtLaunch);
  useEffect(() => {
    if (hasMoved && canRestart) void reloadAppAsync('The time zone changed');
  }, [hasMoved, canRestart]);
};
