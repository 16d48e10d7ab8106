import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Span } from '@/lib/time/span';
import { HEALTH_QUERIES, useHealthStore } from './health.context';

/** What the health store allows. Like every health query, it is read again on return to the app. */
const useHealthAccess = () => {
  const store = useHealthStore();
  return useQuery({ queryKey: [HEALTH_QUERIES, 'access'], queryFn: () => store.access() });
};

/** Shows the system's permission sheet, then has everything read again. */
export const useAccessRequest = () => {
  const store = useHealthStore();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: () => store.requestAccess(),
    onSettled: () => cache.invalidateQueries({ queryKey: [HEALTH_QUERIES] }),
  });
};

export const useOpenStoreSettings = () => {
  const store = useHealthStore();
  return useMutation({ mutationFn: () => store.openSettings() });
};

/** `nothing-readable` is a store that hides refusals and shows no glucose at any date: it may be either. */
export type AccessProblem = 'denied' | 'nothing-readable' | 'unavailable' | 'needs-install';

/** Why no glucose can be shown, or null when the timeline should draw. A failed read is the timeline's to show. */
export const useAccessProblem = (): AccessProblem | null => {
  const store = useHealthStore();
  const { data: access } = useHealthAccess();
  const hidesRefusal = access?.read.glucose === 'unknown';
  const anyGlucose = useQuery({
    queryKey: [HEALTH_QUERIES, 'any-glucose'],
    queryFn: async () => (await store.extent('glucose')) !== null,
    enabled: hidesRefusal,
  });
  if (!access) return null;
  if (access.availability !== 'ready') return access.availability;
  if (access.read.glucose === 'denied') return 'denied';
  return hidesRefusal && anyGlucose.isSuccess && !anyGlucose.data ? 'nothing-readable' : null;
};

/** Whether the store may be withholding glucose from a span because of its age. */
export const useMayBeHidden = ({ from }: Span) => {
  const store = useHealthStore();
  const problem = useAccessProblem();
  const { data: since } = useQuery({
    queryKey: [HEALTH_QUERIES, 'readable-since'],
    queryFn: () => store.readableSince(),
  });
  return problem === null && since !== undefined && from < since;
};
