import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '@/components/Words';
import { useDatabase } from '@/lib/database/database';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { metrics } from '@/styles/tokens';
import { readPhotoMeals } from '../meals.repository';
import { MEAL_QUERIES } from '../meals.vm';
import { galleryRows } from './gallery-rows';

// A page at a time, so that opening costs the same however many meals there are.
const PAGE = 60;
const NARROWEST_TILE = 160;

export const useGallery = () => {
  const database = useDatabase();
  const { zone } = usePhoneLocale();
  const width = Math.min(useWindowDimensions().width, metrics.pageWidth);
  const columns = Math.max(1, Math.floor(width / (NARROWEST_TILE * useTextScale())));
  const query = useInfiniteQuery({
    // Days are regrouped when the zone changes.
    queryKey: [MEAL_QUERIES, 'gallery', zone],
    queryFn: ({ pageParam }) => readPhotoMeals(database, pageParam, PAGE),
    initialPageParam: { time: Number.MAX_SAFE_INTEGER, id: '' },
    getNextPageParam: (page) => page.at(PAGE - 1),
    // An edit then redraws one tile.
    structuralSharing: true,
    gcTime: 0,
  });
  const rows = useMemo(() => galleryRows(query.data?.pages.flat() ?? [], columns), [query.data, columns]);
  return { query, rows, columns };
};
