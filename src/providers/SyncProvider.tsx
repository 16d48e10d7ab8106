import type { PropsWithChildren } from 'react';

export const SyncProvider = ({ children }: PropsWithChildren) => children;
