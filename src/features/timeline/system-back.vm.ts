import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useTimelineStore } from './timeline.store';

/** Android's back button returns from a day to the week or month that it was opened from. */
export const useSystemBack = (isOnScreen: boolean) => {
  const canGoBack = useTimelineStore(({ origin }) => origin !== null);
  useEffect(() => {
    if (!isOnScreen || !canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      useTimelineStore.getState().goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isOnScreen, canGoBack]);
};
