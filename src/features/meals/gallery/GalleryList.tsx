import { StyleSheet, View } from 'react-native';
import { FailureView, MessageView, WaitingView } from '@/components/StateViews';
import { Words } from '@/components/Words';
import { PhotoAccessNotice } from '@/features/photos/PhotoAccessNotice';
import { explain } from '@/lib/errors';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { dateLabel } from '@/lib/time/labels';
import { gaps } from '@/styles/tokens';
import { CarbsNotice } from '../CarbsNotice';
import { CoverableList } from './CoverableList';
import type { GalleryRow } from './gallery-rows';
import { useGallery } from './gallery.vm';
import { GalleryTile, type GalleryActions } from './GalleryTile';

export const GalleryList = (actions: GalleryActions) => {
  const locale = usePhoneLocale();
  const { query, rows, columns } = useGallery();

  const failure = query.isError && (
    <FailureView title="Meals could not be loaded" detail={explain(query.error)} onRetry={query.refetch} />
  );
  if (query.isPending) return <WaitingView label="Loading meals" />;
  if (!rows.length) {
    return (
      failure || <MessageView title="No meal photos yet." detail="Add photos here, or tap a reading on the timeline." />
    );
  }

  const renderRow = (row: GalleryRow) =>
    row.kind === 'day' ? (
      <Words testID="gallery-day" role="heading" aria-level={2} size="title" weight="bold" style={styles.day}>
        {dateLabel(row.day.from, locale)}
      </Words>
    ) : (
      <View style={styles.row}>
        {row.meals.map((meal, column) => (
          // Keyed by column, so that the list can reuse the views.
          <View key={column} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <GalleryTile meal={meal} {...actions} />
          </View>
        ))}
      </View>
    );

  return (
    <>
      <View style={styles.notice}>
        <CarbsNotice />
      </View>
      <CoverableList
        testID="gallery-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => renderRow(item)}
        // Newly added meals must come into view, not push in above it.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
        ListHeaderComponent={PhotoAccessNotice}
        ListHeaderComponentStyle={styles.cell}
        ListFooterComponent={failure || null}
      />
    </>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: gaps.lg },
  content: { paddingHorizontal: gaps.md, paddingBottom: gaps.lg },
  day: { padding: gaps.xs, paddingTop: gaps.md },
  row: { flexDirection: 'row' },
  cell: { padding: gaps.xs },
});
