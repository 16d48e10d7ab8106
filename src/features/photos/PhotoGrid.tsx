import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { Page } from '@/components/Page';
import { FailureView, MessageView, WaitingView } from '@/components/StateViews';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { dateLabel } from '@/lib/time/labels';
import { gaps } from '@/styles/tokens';
import { useGridRequest } from './photo-grid.store';
import type { Photo } from './photo.types';
import { PhotoAccessNotice } from './PhotoAccessNotice';
import { PhotoOption } from './PhotoOption';
import { useAllPhotos } from './photos.vm';

/** A screen with the whole library to choose from, where the system's picker will not do. */
export const PhotoGrid = () => {
  const navigation = useNavigation();
  const { multiple, onChoose } = useGridRequest();
  const locale = usePhoneLocale();
  const library = useAllPhotos();
  const [chosen, setChosen] = useState<Photo[]>([]);
  const isChosen = (photo: Photo) => chosen.some(({ id }) => id === photo.id);
  const toggle = (photo: Photo) =>
    setChosen(isChosen(photo) ? chosen.filter(({ id }) => id !== photo.id) : [...chosen, photo]);
  const finish = (photos: Photo[]) => {
    // A second tap, while the grid slides away, must not close the form beneath it.
    if (!navigation.isFocused()) return;
    onChoose(photos);
    navigation.goBack();
  };
  const title = multiple ? 'Choose photos' : 'Choose a photo';

  const confirm = multiple && (
    <ActionButton
      testID="photo-grid-confirm"
      label={`Use ${countOf(chosen.length, 'photo', locale)}`}
      disabled={!chosen.length}
      onPress={() => finish(chosen)}
    />
  );

  return (
    <Page title={title} modal onBack={navigation.goBack} scrolls={false} footer={confirm}>
      <FlashList
        data={library.data}
        extraData={chosen}
        numColumns={3}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        // Fetching past the end renews the data, on which the list reaches its end again, without stop.
        onEndReached={() => library.hasNextPage && void library.fetchNextPage({ cancelRefetch: false })}
        ListHeaderComponent={
          <View style={styles.cell}>
            <PhotoAccessNotice />
          </View>
        }
        ListFooterComponent={
          <>
            {library.isPending && <WaitingView label="Loading photos" />}
            {library.isError && <FailureView title="Photos could not be loaded" onRetry={library.refetch} />}
            {library.data?.length === 0 && <MessageView title="No photos to choose from." />}
          </>
        }
        renderItem={({ item }) => (
          <PhotoOption
            photo={item}
            caption={(takenAt) => dateLabel(takenAt, locale)}
            chosen={isChosen(item)}
            onPress={() => (multiple ? toggle(item) : finish([item]))}
            style={styles.cell}
          />
        )}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ content: { padding: gaps.md }, cell: { padding: gaps.xs } });
