import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/announcement';
import { gaps, palette } from '@/styles/tokens';
import { ActionButton } from './ActionButton';
import { Words } from './Words';

type MessageViewProps = { title: string; detail?: string; children?: ReactNode; testID?: string };

/** Says why there is nothing to show. Its children are what to do next. */
export const MessageView = ({ title, detail, children, testID }: MessageViewProps) => (
  <View style={styles.centered} testID={testID}>
    <Words size="title" weight="bold" centered>
      {title}
    </Words>
    {detail ? (
      <Words color={palette.quiet} centered>
        {detail}
      </Words>
    ) : null}
    {children}
  </View>
);

type FailureViewProps = Omit<MessageViewProps, 'children'> & { onRetry?: () => void };

export const FailureView = ({ onRetry, ...message }: FailureViewProps) => (
  <View {...useAnnouncement(message.title, 'alert')}>
    <MessageView {...message}>{onRetry && <ActionButton label="Retry" onPress={onRetry} />}</MessageView>
  </View>
);

export const WaitingView = ({ label }: { label: string }) => (
  <View style={styles.centered}>
    <ActivityIndicator color={palette.teal} aria-label={label} />
    <Words color={palette.quiet} centered>
      {label}
    </Words>
  </View>
);

const styles = StyleSheet.create({
  centered: { alignItems: 'center', padding: gaps.xl, gap: gaps.md },
});
