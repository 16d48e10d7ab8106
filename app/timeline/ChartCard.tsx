import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { FailureView } from '@/components/StateViews';
import { useChartSize } from '@/features/timeline/chart-size.vm';
import { useGlucoseIn } from '@/features/timeline/glucose.vm';
import type { PartProps } from '@/features/timeline/view.types';
import { Viewport } from '@/features/timeline/viewport/Viewport';
import { viewFor } from '@/features/timeline/views';
import { explain } from '@/lib/errors';
import { gaps } from '@/styles/tokens';
import { EmptyPlot, LoadingPlot } from './EmptyPlot';
import { KeyOnDemand } from './KeyOnDemand';
import { PeriodControls } from './PeriodControls';

type ChartCardProps = PartProps & {
  /** The height that the first screen leaves for the card. */
  room: number;
  /** Without access the chart still holds meals, but cannot say that there is no glucose. */
  unreadable: boolean;
};

export const ChartCard = ({ room, unreadable, ...part }: ChartCardProps) => {
  const { shown, width } = part;
  const view = viewFor(shown);
  const { Controls = PeriodControls, Footer } = view;
  const size = useChartSize(view, width, room);
  const { read, reach, data, figures } = useGlucoseIn(shown.period, shown.span);
  return (
    <Panel flush>
      <View style={styles.controls}>
        <Controls {...part} />
      </View>
      {read.isError && !read.isFetching && !unreadable ? (
        <FailureView
          testID="timeline-error"
          title="Glucose could not be read"
          detail={explain(read.error)}
          onRetry={read.refetch}
        />
      ) : (
        <>
          <Viewport key={[shown.unit, shown.days, view.chart].join()} {...{ view, shown, size, reach }}>
            {!figures && !unreadable && (data ? <EmptyPlot shown={shown} /> : <LoadingPlot />)}
            <KeyOnDemand {...part} />
          </Viewport>
          {Footer && <Footer {...part} />}
        </>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: gaps.xs },
});
