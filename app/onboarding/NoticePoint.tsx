import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { Words } from '@/components/Words';
import { gaps, palette } from '@/styles/tokens';

type NoticePointProps = { glyph: GlyphName; title: string; children: string };

export const NoticePoint = ({ glyph, title, children }: NoticePointProps) => (
  <View style={styles.point}>
    <View style={styles.heading}>
      <Glyph name={glyph} />
      <Words size="title" weight="bold" style={styles.title}>
        {title}
      </Words>
    </View>
    <Words color={palette.quiet}>{children}</Words>
  </View>
);

const styles = StyleSheet.create({
  point: { gap: gaps.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: gaps.sm },
  title: { flex: 1 },
});
