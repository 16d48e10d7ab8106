import { Text, type TextProps } from 'react-native';
import { useFontScale } from '@/lib/font-scale';
import { palette, textSizes, typefaces } from '@/styles/tokens';

export type WordsProps = TextProps & {
  size?: keyof typeof textSizes;
  weight?: keyof typeof typefaces;
  color?: string;
  centered?: boolean;
  /** The most that the phone's text size may enlarge these words. */
  maxScale?: number;
};

export const useTextScale = (maxScale = 2) => Math.min(useFontScale(), maxScale);

/** All text. It applies the phone's text size itself, so that phones, browsers and charts agree. */
export const Words = ({
  size = 'body',
  weight = 'regular',
  color = palette.ink,
  centered,
  maxScale,
  style,
  ...rest
}: WordsProps) => {
  const fontSize = textSizes[size] * useTextScale(maxScale);
  const lineHeight = Math.round(fontSize * 1.3);
  return (
    <Text
      allowFontScaling={false}
      style={[
        { fontSize, lineHeight, color, fontFamily: typefaces[weight] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
};
