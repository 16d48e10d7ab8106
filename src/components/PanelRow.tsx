import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '@/styles/tokens';
import { Glyph } from './Glyph';
import { Panel } from './Panel';
import { Tappable } from './Tappable';
import { Words } from './Words';

type PanelRowProps = {
  title: string;
  subtitle?: string;
  titleColor?: string;
  /** A control at the row's end. A row that can be pressed shows a chevron there by default. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
};

export const PanelRow = ({ title, subtitle, titleColor, trailing, onPress, testID }: PanelRowProps) => {
  const Row = onPress ? Tappable : View;
  return (
    <Panel flush>
      <Row style={styles.row} onPress={onPress} testID={testID}>
        <View style={styles.words}>
          <Words size="title" weight="medium" color={titleColor}>
            {title}
          </Words>
          {subtitle ? <Words color={palette.quiet}>{subtitle}</Words> : null}
        </View>
        {trailing ?? (onPress && <Glyph name="chevron-forward" color={palette.quiet} />)}
      </Row>
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    paddingVertical: gaps.md,
    paddingHorizontal: gaps.lg,
  },
  words: { flex: 1, gap: gaps.xs },
});
