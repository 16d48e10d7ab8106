import { StyleSheet } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import type { Span } from '@/lib/time/span';
import { gaps, palette } from '@/styles/tokens';
import { useMayBeHidden } from './access.vm';
import { OpenStoreSettings } from './OpenStoreSettings';
import { STORE_WORDS } from './store-words';

type HistoryHintProps = { span: Span };

/** Says that past data may be withheld from a span, unless the store is known to show all of it. */
export const HistoryHint = ({ span }: HistoryHintProps) =>
  useMayBeHidden(span) && (
    <Panel testID="history-hint" style={styles.card}>
      <Words weight="bold">Older readings may be hidden</Words>
      <Words color={palette.quiet}>{STORE_WORDS.history}</Words>
      <OpenStoreSettings kind="link" label="Open settings" style={styles.link} />
    </Panel>
  );

const styles = StyleSheet.create({
  card: { gap: gaps.xs, paddingBottom: gaps.xs },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
