import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import { useAnnouncement } from '@/lib/announcement';
import { gaps, metrics, palette } from '@/styles/tokens';
import { OnScreenContext, useHandle } from './handles';

type ChartFooterProps = { name: string; title: string; detail: string; announcement?: string; children: ReactNode };

/** What is selected on the chart, in a line. Its children are buttons, which a picture leaves out. */
export const ChartFooter = ({ name, title, detail, announcement = '', children }: ChartFooterProps) => (
  <View testID={useHandle()(name)} style={styles.footer}>
    <View accessible style={styles.words} {...useAnnouncement(announcement)}>
      <Words size="caption" weight="medium">
        {detail ? `${title} · ` : title}
      </Words>
      <Words size="caption" color={palette.quiet} style={styles.detail}>
        {detail}
      </Words>
    </View>
    {use(OnScreenContext) && children}
  </View>
);

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: metrics.touch,
    marginTop: -1,
    paddingLeft: gaps.md,
    paddingRight: gaps.xs,
    borderTopWidth: 1,
    borderColor: palette.edge,
  },
  detail: { flexShrink: 1 },
  words: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
