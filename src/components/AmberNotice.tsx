import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/announcement';
import { corners, gaps, metrics, palette } from '@/styles/tokens';
import { GlyphButton } from './GlyphButton';
import { Tappable } from './Tappable';
import { Words } from './Words';

type AmberNoticeProps = {
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Smaller, for where it stays on screen beside the main content. */
  compact?: boolean;
  testID?: string;
};

export const AmberNotice = ({ message, action, onDismiss, compact, testID }: AmberNoticeProps) => {
  const size = compact ? 'caption' : 'body';
  return (
    <View
      {...useAnnouncement(message, 'alert')}
      style={[styles.notice, onDismiss && styles.dismissable]}
      testID={testID}
    >
      <View style={styles.content}>
        <Words size={size} weight="medium" style={[styles.message, compact && styles.compactMessage]}>
          {message}
        </Words>
        {action && (
          <Tappable onPress={action.onPress}>
            <Words size={size} weight="bold" style={styles.action}>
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
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: gaps.md },
  compactMessage: { flexBasis: 130, paddingVertical: gaps.xs },
  action: { textDecorationLine: 'underline' },
});
