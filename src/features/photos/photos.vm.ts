import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { HOUR, SECOND } from '@/lib/time/span';
import { locatePhoto } from './locate';
import type { Photo } from './photo.types';
import { PHOTO_QUERIES, usePhotoLibrary } from './photos.context';

const SUGGESTION_REACH = 2 * HOUR;
const GRID_PAGE = 120;

export const useRefreshPhotos = () => {
  const cache = useQueryClient();
  return useCallback(() => void cache.invalidateQueries({ queryKey: [PHOTO_QUERIES] }), [cache]);
};

export const usePhotoAccess = () =>
  useQuery({ queryKey: [PHOTO_QUERIES, 'access'], queryFn: usePhotoLibrary().access }).data;

export const useWidenPhotoAccess = () =>
  useMutation({ mutationFn: usePhotoLibrary().widenAccess, onSettled: useRefreshPhotos() });

/** The photos taken within two hours of a time, nearest first. */
export const useSuggestedPhotos = (time: number) => {
  const library = usePhotoLibrary();
  const distance = ({ takenAt }: Photo) => Math.abs((takenAt ?? time) - time);
  return useQuery({
    queryKey: [PHOTO_QUERIES, 'around', time],
    queryFn: async () => {
      const photos = await library.takenBetween({ from: time - SUGGESTION_REACH, to: time + SUGGESTION_REACH + 1 });
      return photos.sort((a, b) => distance(a) - distance(b));
    },
    gcTime: 0,
  });
};

export const useAllPhotos = () => {
  const library = usePhotoLibrary();
  return useInfiniteQuery({
    queryKey: [PHOTO_QUERIES, 'all'],
    queryFn: ({ pageParam }) => library.newest(pageParam, GRID_PAGE),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length < GRID_PAGE ? undefined : offset + GRID_PAGE),
    // A photo taken between two pages pushes one into both.
    select: ({ pages }) => [...new Map(pages.flat().map((photo) => [photo.id, photo])).values()],
    gcTime: 0,
  });
};

/** What to load to show a photo; null if it is not on this device. It waits while `pickedHere` is undefined. */
export const usePhotoUri = ({ id, takenAt }: Photo, pickedHere: boolean | undefined) => {
  const library = usePhotoLibrary();
  return useQuery({
    queryKey: [PHOTO_QUERIES, 'uri', id, takenAt, pickedHere],
    queryFn: async () => {
      const photo = await locatePhoto(library, { id, takenAt }, pickedHere === true);
      return photo && library.uriOf(photo);
    },
    enabled: pickedHere !== undefined,
    // A browser's URI holds the whole picture.
    gcTime: 10 * SECOND,
  });
};
