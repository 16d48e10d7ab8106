import type { PropsWithChildren } from 'react';
import { CrashGuard } from '@/components/CrashGuard';
import { PassingNote } from '@/components/PassingNote';
import { DamageView } from '@/features/settings/DatabaseDamage';
import { DatabaseDamaged } from '@/lib/database/database.errors';
import { CacheProvider } from './CacheProvider';
import { MealsProvider } from './MealsProvider';
import { StorageProvider } from './StorageProvider';
import { SyncProvider } from './SyncProvider';

export const AppProviders = ({ children }: PropsWithChildren) => (
  <CrashGuard remedyFor={(error, restart) => error instanceof DatabaseDamaged && <DamageView onRetry={restart} />}>
    <CacheProvider>
      <StorageProvider>
        <MealsProvider>
          <SyncProvider>{children}</SyncProvider>
        </MealsProvider>
      </StorageProvider>
    </CacheProvider>
    <PassingNote />
  </CrashGuard>
);
