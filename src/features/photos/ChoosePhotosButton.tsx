import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ActionButton } from '@/components/ActionButton';
import { AmberNotice } from '@/components/AmberNotice';
import { explain } from '@/lib/errors';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { useGridRequest, type PhotoRoutes } from './photo-grid.store';
import type { Photo } from './photo.types';
import { usePhotoLibrary } from './photos.context';
import { useRefreshPhotos } from './photos.vm';

type ChoosePhotosButtonProps = {
  label: string;
  multiple?: boolean;
  /** Called with at least one photo. */
  onChoose: (photos: Photo[]) => void;
  testID: string;
};

/** Opens the system's picker, or the app's own grid, over the whole library. */
export const ChoosePhotosButton = ({ label, multiple = false, onChoose, testID }: ChoosePhotosButtonProps) => {
  const library = usePhotoLibrary();
  const locale = usePhoneLocale();
  const navigation = useNavigation<NavigationProp<PhotoRoutes>>();

  const openGrid = () => {
    useGridRequest.setState({ multiple, onChoose });
    navigation.navigate('PhotoGrid');
  };

  const picking = useMutation({
    mutationFn: async () => {
      if ((await library.access()) === 'unasked') await library.widenAccess();
      return library.pick(multiple);
    },
    onSuccess(choice) {
      if (!choice) openGrid();
      else if (choice.photos.length) onChoose(choice.photos);
    },
    onSettled: useRefreshPhotos(),
  });
  const unreadable = picking.data?.unreadable ?? 0;

  return (
    <>
      <ActionButton
        testID={testID}
        kind="outline"
        label={picking.isPending ? 'Reading photos…' : label}
        disabled={picking.isPending}
        onPress={() => picking.mutate()}
      />
      {picking.isError && <AmberNotice message={`No photo was added. ${explain(picking.error)}`} />}
      {unreadable > 0 && (
        <AmberNotice message={`${countOf(unreadable, 'file', locale)} could not be read as a photo.`} />
      )}
    </>
  );
};
