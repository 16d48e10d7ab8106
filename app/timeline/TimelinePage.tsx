import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AmberNotice } from '@/components/AmberNotice';
import { Panel } from '@/components/Panel';
import { AccessState } from '@/features/health/AccessState';
import { useAccessProblem } from '@/features/health/access.vm';
import { HistoryHint } from '@/features/health/HistoryHint';
import { CarbsNotice } from '@/features/meals/CarbsNotice';
import { ChartCard } from '@/features/timeline/cards/ChartCard';
import { BandFigures, PeriodFigures } from '@/features/timeline/cards/Figures';
import { GetStarted, SampleNotice } from '@/features/timeline/cards/SampleCards';
import { SharedPicture } from '@/features/timeline/cards/SharedPicture';
import { TimelineBanner } from '@/features/timeline/cards/TimelineBanner';
import { useChartSize } from '@/features/timeline/chart-size.vm';
import { DayDetails } from '@/features/timeline/day/DayDetails';
import { OverlayFailure } from '@/features/timeline/day/OverlayFailure';
import { DayList } from '@/features/timeline/days/DayList';
import { DaysKey } from '@/features/timeline/days/DaysKey';
import { useSystemBack } from '@/features/timeline/system-back.vm';
import { useTimelineView } from '@/features/timeline/timeline.vm';
import { useRestartInNewZone } from '@/lib/time/zone-restart';
import { gaps, palette } from '@/styles/tokens';
import { FloatingBar, useBarClearance } from '@/ui-kit/FloatingBar';
import { UnfinishedImportNotice } from '../exchange/UnfinishedImportNotice';
import type { PageProps } from '../routes';

export const TimelinePage = ({ navigation }: PageProps<'Timeline'>) => {
  const view = useTimelineView();
  const { unit, trace, stats, data } = view;
  const { cardWidth, size } = useChartSize();
  const accessProblem = useAccessProblem();
  const [sharing, setSharing] = useState<'idle' | 'busy' | 'failed'>('idle');
  const scroller = useRef<ScrollView>(null);
  const isFocused = useIsFocused();
  useSystemBack(isFocused);
  useRestartInNewZone(isFocused);
  // A day opened from far down the list starts at its chart.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [unit]);

  return (
    <View style={styles.window}>
      {sharing === 'busy' && <SharedPicture view={view} onDone={(error) => setSharing(error ? 'failed' : 'idle')} />}
      <SafeAreaView edges={['top']} style={styles.ground}>
        <ScrollView
          ref={scroller}
          contentContainerStyle={[styles.column, { width: cardWidth, paddingBottom: useBarClearance() }]}
        >
          <TimelineBanner view={view} width={cardWidth} onCalendar={() => navigation.navigate('Calendar')} />
          <SampleNotice />
          <CarbsNotice />
          {isFocused && <UnfinishedImportNotice />}
          {unit === 'day' && trace && !accessProblem && <OverlayFailure day={view.periods.current} />}
          {sharing === 'failed' && (
            <AmberNotice
              message="The chart could not be shared."
              action={{ label: 'Dismiss', onPress: () => setSharing('idle') }}
            />
          )}
          {trace && !stats && !accessProblem && <GetStarted onImport={() => navigation.navigate('Exchange')} />}
          <PeriodFigures view={view} width={cardWidth} />
          {accessProblem && (
            <Panel flush>
              <AccessState problem={accessProblem} />
            </Panel>
          )}
          <ChartCard
            view={view}
            size={size}
            onEditMeal={(meal) => navigation.navigate('MealEditor', meal)}
            unreadable={accessProblem !== null}
          />
          {trace && !stats && <HistoryHint span={view.span} />}
          <BandFigures view={view} />
          {unit === 'day' && <DayDetails view={view} />}
          {unit !== 'day' && data?.figures?.stats && (
            <>
              <DaysKey unit={unit} />
              <DayList summaries={data.summaries} />
            </>
          )}
        </ScrollView>
      </SafeAreaView>
      <FloatingBar
        items={[
          {
            label: 'Share',
            glyph: 'share-outline',
            testID: 'share-chart',
            disabled: sharing === 'busy' || !trace,
            onPress: () => setSharing('busy'),
          },
          {
            label: 'Gallery',
            glyph: 'images-outline',
            testID: 'open-gallery',
            onPress: () => navigation.navigate('Gallery'),
          },
          {
            label: 'Export/Import',
            glyph: 'swap-vertical',
            testID: 'open-exchange',
            onPress: () => navigation.navigate('Exchange'),
          },
          {
            label: 'Settings',
            glyph: 'settings-outline',
            testID: 'open-settings',
            onPress: () => navigation.navigate('Settings'),
          },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  ground: { flex: 1, backgroundColor: palette.paper },
  column: { alignSelf: 'center', paddingTop: gaps.md, gap: gaps.sm },
});
