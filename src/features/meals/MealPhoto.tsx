import { useQuery } from '@tanstack/react-query';
import { PhotoView, type PhotoViewProps } from '@/features/photos/PhotoView';
import { useDatabase } from '@/lib/database/database';
import { wasPhotoPickedHere } from './meals.repository';
import { MEAL_QUERIES } from './meals.vm';

type MealPhotoProps = Omit<PhotoViewProps, 'pickedHere'> & { mealId: string };

/** A stored meal's photo, or the placeholder. */
export const MealPhoto = ({ mealId, photo, ...rest }: MealPhotoProps) => {
  const database = useDatabase();
  // Only an undated photo depends on which device picked it.
  const undated = photo.takenAt === null;
  const { data: pickedHere } = useQuery({
    queryKey: [MEAL_QUERIES, 'picked-here', mealId, photo.id],
    queryFn: () => wasPhotoPickedHere(database, mealId, photo.id),
    enabled: undated,
  });
  return <PhotoView photo={photo} pickedHere={undated && pickedHere} {...rest} />;
};
