import type { PropsWithChildren } from 'react';
import { CacheProvider } from './CacheProvider';
import { MealsProvider } from './MealsProvider';
import { StorageProvider } from './StorageProvider';
import { SyncProvider } from './SyncProvider';

export const AppProviders = ({ children }: PropsWithChildren) => (
  <CacheProvider>
    <StorageProvider>
      <MealsProvider>
        <SyncProvider>{children}</SyncProvider>
      </MealsProvider>
    </StorageProvider>
  </CacheProvider>
);
