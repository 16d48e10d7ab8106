import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

/** A context for something that a provider opens, and the hook that reads it. */
export const createServiceContext = <Service>(name: string) => {
  const Context = createContext<Service | null>(null);
  const useService = () => {
    const service = useContext(Context);
    if (!service) throw new Error(`${name} is used outside its provider.`);
    return service;
  };
  return [Context, useService] as const;
};

/** Opens a service once for the app's life. Undefined until it is open; a failure goes to the error screen. */
export const useOpened = <Service>(name: string, open: () => Promise<Service>) =>
  useQuery({ queryKey: ['service', name], queryFn: open, staleTime: 'static', gcTime: Infinity, throwOnError: true })
    .data;
