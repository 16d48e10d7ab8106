import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/announcement';
import { corners, gaps, metrics, palette } from '@/styles/tokens';
import { GlyphButton } from './GlyphButton';
import { Tappable } from './Tappable';
import { useTextScale, Words } from './Words';

type AmberNoticeProps = {
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Smaller, for where it stays on screen beside the main content. */
  compact?: boolean;
  testID?: string;
};

const FULL = { size: 'body', maxScale: 2, narrowest: 180, padding: gaps.md } as const;
// It cannot scroll away, so at the largest text it would leave no room for the screen itself.
const COMPACT = { size: 'caption', maxScale: 1.5, narrowest: 130, padding: gaps.xs } as const;

export const AmberNotice = ({ message, action, onDismiss, compact, testID }: AmberNoticeProps) => {
  const { narrowest, padding, ...text } = compact ? COMPACT : FULL;
  // Large text sends the action to a line of its own.
  const flexBasis = narrowest * useTextScale(text.maxScale);
  return (
    <View
      {...useAnnouncement(message, 'alert')}
      style={[styles.notice, onDismiss && styles.dismissable]}
      testID={testID}
    >
      <View style={styles.content}>
        <Words {...text} weight="medium" style={[styles.message, { flexBasis, paddingVertical: padding }]}>
          {message}
        </Words>
        {action && (
          <Tappable onPress={action.onPress}>
            <Words {...text} weight="bold" style={styles.action}>
              {action.label}
            </Words>
          </Tappable>
        )}
      </View>
      {onDismiss && <GlyphButton glyph="close" label="Dismiss" color={palette.ink} onPress={onDismiss} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: metrics.touch,
    paddingHorizontal: gaps.md,
    borderRadius: corners.md,
    backgroundColor: palette.amber,
  },
  dismissable: { paddingRight: 0 },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gaps.md,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  action: { textDecorationLine: 'underline' },
});
