import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { gaps, metrics } from '@/styles/tokens';

type ListCardProps = { title: string; action: ReactNode; testID: string; children: ReactNode };

export const ListCard = ({ title, action, testID, children }: ListCardProps) => (
  <Panel flush testID={testID} style={styles.card}>
    <View style={styles.heading}>
      <Words role="heading" size="title" weight="bold" style={styles.title}>
        {title}
      </Words>
      {action}
    </View>
    {children}
  </Panel>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: gaps.md, paddingVertical: gaps.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: metrics.touch,
  },
  title: { flexShrink: 1 },
});
