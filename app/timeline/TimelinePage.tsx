import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AmberNotice } from '@/components/AmberNotice';
import { Panel } from '@/components/Panel';
import { AccessState } from '@/features/health/AccessState';
import { useAccessProblem } from '@/features/health/access.vm';
import { EditMealContext, type MealToEdit } from '@/features/timeline/edit-meal.context';
import { useReadAround } from '@/features/timeline/glucose.vm';
import { useBoundedCache } from '@/features/timeline/reads/bounded-cache.vm';
import { useShown } from '@/features/timeline/shown.vm';
import { useSystemBack } from '@/features/timeline/system-back.vm';
import { timeline, type TimelineState } from '@/features/timeline/timeline.store';
import { useRestartInNewZone } from '@/lib/time/zone-restart';
import { gaps, palette } from '@/styles/tokens';
import { UnfinishedImportNotice } from '../exchange/UnfinishedImportNotice';
import type { PageProps } from '../routes';
import { ChartCard } from './ChartCard';
import { TOP_MARGIN, useFirstScreen } from './first-screen.vm';
import { MealNotices } from './MealNotices';
import { ReadNotices } from './ReadNotices';
import { SampleNotice } from './SampleNotice';
import { SharedPicture } from './SharedPicture';
import { TimelineBanner } from './TimelineBanner';
import { TimelineFigures } from './TimelineFigures';
import { TimelineScroll } from './TimelineScroll';
import { TimelineToolbar } from './TimelineToolbar';
import { UnderTheChart } from './UnderTheChart';

export const TimelinePage = ({ navigation: { navigate } }: PageProps<'Timeline'>) => {
  const shown = useShown();
  const { data, isPending } = useReadAround(shown.period).read;
  const screen = useFirstScreen();
  const { width, room, cardWidth } = screen;
  const accessProblem = useAccessProblem();
  const [sharing, setSharing] = useState<TimelineState | 'failed'>();
  const editMeal = useCallback((meal: MealToEdit) => navigate('MealEditor', meal), [navigate]);
  const share = useCallback(() => setSharing(timeline()), []);
  const isFocused = useIsFocused();
  useSystemBack(isFocused);
  useRestartInNewZone(isFocused);
  useBoundedCache(shown.period);

  return (
    <View style={styles.window}>
      {typeof sharing === 'object' && (
        <SharedPicture
          state={sharing}
          width={width}
          room={room}
          onDone={(error) => setSharing(error ? 'failed' : undefined)}
        />
      )}
      <SafeAreaView edges={['top']} style={styles.ground}>
        <View style={[styles.pinned, { width: cardWidth }]}>
          <MealNotices />
          {sharing === 'failed' && (
            <AmberNotice
              message="The chart could not be shared. Try again."
              action={{ label: 'Dismiss', onPress: () => setSharing(undefined) }}
            />
          )}
        </View>
        <EditMealContext value={editMeal}>
          <TimelineScroll screen={screen}>
            <View style={styles.head} onLayout={screen.onHeadLayout}>
              <TimelineBanner shown={shown} width={cardWidth} onOpen={navigate} />
              <SampleNotice />
              {isFocused && <UnfinishedImportNotice />}
              {accessProblem ? (
                <Panel flush>
                  <AccessState problem={accessProblem} />
                </Panel>
              ) : (
                <ReadNotices shown={shown} onImport={() => navigate('Exchange')} />
              )}
              <TimelineFigures shown={shown} width={width} />
            </View>
            <ChartCard shown={shown} width={width} room={room} unreadable={accessProblem !== null} />
            <UnderTheChart shown={isPending ? null : shown} width={width} />
          </TimelineScroll>
        </EditMealContext>
      </SafeAreaView>
      <TimelineToolbar canShare={data !== undefined && typeof sharing !== 'object'} onShare={share} onOpen={navigate} />
    </View>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  ground: { flex: 1, backgroundColor: palette.paper },
  pinned: { alignSelf: 'center', paddingTop: TOP_MARGIN, gap: gaps.xs },
  head: { paddingTop: TOP_MARGIN, gap: gaps.sm },
});
