import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/announcement';
import { corners, gaps, metrics, palette } from '@/styles/tokens';
import { Tappable } from './Tappable';
import { Words } from './Words';

type AmberNoticeProps = { message: string; action?: { label: string; onPress: () => void }; testID?: string };

export const AmberNotice = ({ message, action, testID }: AmberNoticeProps) => (
  <View {...useAnnouncement(message, 'alert')} style={styles.notice} testID={testID}>
    <Words weight="medium" style={styles.message}>
      {message}
    </Words>
    {action && (
      <Tappable onPress={action.onPress}>
        <Words weight="bold" style={styles.action}>
          {action.label}
        </Words>
      </Tappable>
    )}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gaps.md,
    minHeight: metrics.touch,
    paddingHorizontal: gaps.md,
    borderRadius: corners.md,
    backgroundColor: palette.amber,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: gaps.md },
  action: { textDecorationLine: 'underline' },
});
