import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { AmberNotice } from '@/components/AmberNotice';
import { Words } from '@/components/Words';
import { ChoosePhotosButton } from '@/features/photos/ChoosePhotosButton';
import { PhotoAccessNotice } from '@/features/photos/PhotoAccessNotice';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { gaps, palette } from '@/styles/tokens';
import type { BulkAdd } from './bulk-add.vm';
import { DraftRow } from './DraftRow';

type DraftListProps = { bulk: BulkAdd };

export const DraftList = ({ bulk: { drafts, alreadyMeals, addPhotos, setTime, drop } }: DraftListProps) => {
  const locale = usePhoneLocale();
  return (
    <FlashList
      data={drafts}
      keyExtractor={({ mealId }) => mealId}
      getItemType={({ needsTime }) => String(needsTime)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <Words color={palette.quiet}>Each photo becomes a meal at the time it was taken.</Words>
          <PhotoAccessNotice />
          <ChoosePhotosButton
            testID="bulk-choose"
            multiple
            label={drafts.length ? 'Choose more photos' : 'Choose photos'}
            onChoose={addPhotos}
          />
          {alreadyMeals > 0 && (
            <AmberNotice message={`Left out ${countOf(alreadyMeals, 'photo', locale)} already in the gallery.`} />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <DraftRow draft={item} onSetTime={(time) => setTime(item.mealId, time)} onDrop={() => drop(item.mealId)} />
      )}
    />
  );
};

const styles = StyleSheet.create({ content: { padding: gaps.lg }, header: { gap: gaps.md, paddingBottom: gaps.sm } });
