import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { gaps, metrics, palette } from '@/styles/tokens';
import { GlyphButton } from './GlyphButton';
import { Words } from './Words';

type PageProps = {
  title: string;
  onBack?: () => void;
  /** A modal closes with a cross rather than a back arrow. */
  modal?: boolean;
  /** A control at the end of the heading. */
  action?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Stay over the footer, and scroll among themselves where they would crowd the content out. */
  notices?: ReactNode;
  /** False where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** A screen with a heading, clear of the status bar, the home bar and the keyboard. */
export const Page = ({
  title,
  onBack,
  modal,
  action,
  footer,
  notices,
  scrolls = true,
  scrollRef,
  children,
}: PageProps) => (
  <KeyboardAvoidingView behavior="padding" style={styles.ground}>
    <SafeAreaView style={styles.column}>
      <View style={styles.heading}>
        {onBack && (
          <GlyphButton
            testID="page-back"
            glyph={modal ? 'close' : 'chevron-back'}
            label={modal ? 'Close' : 'Back'}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Words role="heading" size={onBack ? 'figure' : 'heading'} weight="bold" maxScale={1.4} style={styles.fill}>
          {title}
        </Words>
        {action}
      </View>
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {notices && (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.tray}
          contentContainerStyle={styles.notices}
        >
          {notices}
        </ScrollView>
      )}
      {footer && <View style={styles.content}>{footer}</View>}
    </SafeAreaView>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.paper },
  column: { flex: 1, width: '100%', maxWidth: metrics.pageWidth, alignSelf: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: gaps.lg, paddingTop: gaps.md },
  back: { marginLeft: -gaps.md },
  fill: { flex: 1 },
  tray: { flexGrow: 0, flexShrink: 0, maxHeight: '30%', marginTop: gaps.md },
  notices: { paddingHorizontal: gaps.lg, gap: gaps.sm },
  content: { padding: gaps.lg, gap: gaps.md },
});
