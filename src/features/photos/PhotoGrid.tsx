import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ActionButton';
import { Page } from '@/components/Page';
import { FailureView, MessageView, WaitingView } from '@/components/StateViews';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { dateLabel } from '@/lib/time/labels';
import { gaps } from '@/styles/tokens';
import type { Photo } from './photo.types';
import { PhotoAccessNotice } from './PhotoAccessNotice';
import { PhotoOption } from './PhotoOption';
import { useAllPhotos } from './photos.vm';

type PhotoGridProps = { multiple: boolean; onChoose: (photos: Photo[]) => void; onClose: () => void };

/** The whole library to choose from, where the system's picker will not do. It shows for as long as it is mounted. */
export const PhotoGrid = ({ multiple, onChoose, onClose }: PhotoGridProps) => {
  const locale = usePhoneLocale();
  const library = useAllPhotos();
  const [chosen, setChosen] = useState<Photo[]>([]);
  const isChosen = (photo: Photo) => chosen.some(({ id }) => id === photo.id);
  const toggle = (photo: Photo) =>
    setChosen(isChosen(photo) ? chosen.filter(({ id }) => id !== photo.id) : [...chosen, photo]);
  const title = multiple ? 'Choose photos' : 'Choose a photo';

  const confirm = multiple && (
    <ActionButton
      testID="photo-grid-confirm"
      label={`Use ${countOf(chosen.length, 'photo', locale)}`}
      disabled={!chosen.length}
      onPress={() => onChoose(chosen)}
    />
  );

  return (
    <Modal animationType="slide" onRequestClose={onClose} aria-label={title}>
      <SafeAreaProvider>
        <Page title={title} modal onBack={onClose} scrolls={false} footer={confirm}>
          <FlashList
            data={library.data}
            extraData={chosen}
            numColumns={3}
            keyExtractor={({ id }) => id}
            contentContainerStyle={styles.content}
            onEndReached={() => void library.fetchNextPage({ cancelRefetch: false })}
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
                onPress={() => (multiple ? toggle(item) : onChoose([item]))}
                style={styles.cell}
              />
            )}
          />
        </Page>
      </SafeAreaProvider>
    </Modal>
  );
};

const styles = StyleSheet.create({ content: { padding: gaps.md }, cell: { padding: gaps.xs } });
