import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the person returns to the app. */
export const useOnForeground = (callback: () => void) => {
  const onReturn = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onReturn());
    return () => subscription.remove();
  }, []);
};
