import { memo } from 'react';
import { FloatingBar } from '@/ui-kit/FloatingBar';

type TimelineToolbarProps = {
  canShare: boolean;
  onShare: () => void;
  onOpen: (page: 'Gallery' | 'Exchange' | 'Settings') => void;
};

export const TimelineToolbar = memo(function TimelineToolbar({ canShare, onShare, onOpen }: TimelineToolbarProps) {
  return (
    <FloatingBar
      items={[
        { label: 'Share', glyph: 'share-outline', testID: 'share-chart', disabled: !canShare, onPress: onShare },
        { label: 'Gallery', glyph: 'images-outline', testID: 'open-gallery', onPress: () => onOpen('Gallery') },
        { label: 'Export/Import', glyph: 'swap-vertical', testID: 'open-exchange', onPress: () => onOpen('Exchange') },
        { label: 'Settings', glyph: 'settings-outline', testID: 'open-settings', onPress: () => onOpen('Settings') },
      ]}
    />
  );
});
