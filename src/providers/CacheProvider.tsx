import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

// Everything cached is on the device: the network is beside the point, and a failure is shown, not retried unseen.
const createCache = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', structuralSharing: false, retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export const CacheProvider = ({ children }: PropsWithChildren) => {
  const [cache] = useState(createCache);
  useEffect(() => () => cache.clear(), [cache]);
  return <QueryClientProvider client={cache}>{children}</QueryClientProvider>;
};
