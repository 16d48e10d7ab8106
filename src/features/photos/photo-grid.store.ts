import { create } from 'zustand';
import type { Photo } from './photo.types';

export type PhotoRoutes = { PhotoGrid: undefined };

type GridRequest = { multiple: boolean; onChoose: (photos: Photo[]) => void };

/** What the grid was last opened for. A route's parameters cannot hold a function. */
export const useGridRequest = create<GridRequest>(() => ({ multiple: false, onChoose: () => {} }));
