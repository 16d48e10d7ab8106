import { Text, type TextProps } from 'react-native';
import { useFontScale } from '@/lib/font-scale';
import { fontSizeToFit } from '@/lib/text-width';
import { palette, textSizes, typefaces } from '@/styles/tokens';

const SMALLEST_FIT = 0.7;

export type WordsProps = TextProps & {
  size?: keyof typeof textSizes;
  weight?: keyof typeof typefaces;
  color?: string;
  centered?: boolean;
  /** The most that the phone's text size may enlarge these words. */
  maxScale?: number;
  /** Shrinks a little, before it wraps, to stay on one line of this width. */
  fitWidth?: number;
};

export const useTextScale = (maxScale = 2) => Math.min(useFontScale(), maxScale);

/** Whether text is too large for the usual arrangement. */
export const useIsLargeText = () => useTextScale() > 1.2;

/** All text. It applies the phone's text size itself, so that phones, browsers and charts agree. */
export const Words = ({
  size = 'body',
  weight = 'regular',
  color = palette.ink,
  centered,
  maxScale,
  fitWidth,
  style,
  ...rest
}: WordsProps) => {
  const fullSize = textSizes[size] * useTextScale(maxScale);
  const fontSize = fitWidth
    ? Math.max(fullSize * SMALLEST_FIT, fontSizeToFit(String(rest.children), fitWidth, fullSize))
    : fullSize;
  const lineHeight = Math.round(fitWidth ? Math.min(fullSize * 1.3, fontSize * 1.5) : fontSize * 1.3);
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
