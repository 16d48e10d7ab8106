import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { timeline, useTimelineStore } from './timeline.store';

/** Android's back button retraces the trail: from a framed event to its list, and from a day to its week or month. */
export const useSystemBack = (isOnScreen: boolean) => {
  const canGoBack = useTimelineStore(({ trail }) => trail.length > 0);
  useEffect(() => {
    if (!isOnScreen || !canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      timeline().goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isOnScreen, canGoBack]);
};
