import { useMemo, type ContextType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LensContext, type LiveLens } from '@/ui-kit/chart/ruler';
import { OnScreenContext } from '@/ui-kit/handles';
import { NeighbourContext } from '../own-part.vm';
import { HeldFingerContext } from './held-finger';
import { TouchesContext } from './touches';

type ChartPageProps = LiveLens & {
  /** 0 for the page on screen, and -1 or 1 for one that waits beside it. */
  offset: number;
  touches: ContextType<typeof TouchesContext>;
  finger: ContextType<typeof HeldFingerContext>;
  children: ReactNode;
};

/** One period's place in the strip. Only the page on screen hears of fingers. */
export const ChartPage = ({ offset, scene, lens, touches, finger, children }: ChartPageProps) => {
  const isCurrent = offset === 0;
  // A neighbour is drawn for the next scene, so that a step to it keeps its drawing.
  const live = useMemo(() => (isCurrent ? { scene, lens } : { scene: scene + 1 }), [isCurrent, scene, lens]);
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { left: `${100 * offset}%` }]}>
      <OnScreenContext value={isCurrent}>
        <NeighbourContext value={!isCurrent}>
          <LensContext value={live}>
            <TouchesContext value={isCurrent ? touches : null}>
              <HeldFingerContext value={isCurrent ? finger : null}>{children}</HeldFingerContext>
            </TouchesContext>
          </LensContext>
        </NeighbourContext>
      </OnScreenContext>
    </View>
  );
};

const styles = StyleSheet.create({ page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' } });
