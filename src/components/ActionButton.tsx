import { StyleSheet } from 'react-native';
import { corners, gaps, palette } from '@/styles/tokens';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

const LABEL_COLORS = { solid: palette.onDark, outline: palette.teal, danger: palette.danger, link: palette.teal };

type ActionButtonProps = Omit<TappableProps, 'children'> & { label: string; kind?: keyof typeof LABEL_COLORS };

export const ActionButton = ({ label, kind = 'solid', style, ...rest }: ActionButtonProps) => (
  <Tappable style={[kind !== 'link' && styles.boxed, styles[kind], style]} {...rest}>
    <Words size={kind === 'link' ? 'body' : 'title'} weight="medium" color={LABEL_COLORS[kind]} centered>
      {label}
    </Words>
  </Tappable>
);

const styles = StyleSheet.create({
  boxed: { paddingVertical: gaps.md, paddingHorizontal: gaps.lg, borderRadius: corners.card, borderWidth: 1 },
  solid: { backgroundColor: palette.teal, borderColor: palette.teal },
  outline: { backgroundColor: palette.card, borderColor: palette.teal },
  danger: { backgroundColor: palette.card, borderColor: palette.danger },
  link: { paddingHorizontal: gaps.sm },
});
