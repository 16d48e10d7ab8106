import { startTransition, useDeferredValue, useEffect, useState } from 'react';
import type { Shown } from '../shown.vm';

/** After this long on screen, a page gets its neighbours, so that no swipe waits for them. */
const READY_AFTER_MS = 250;

/** The pages to draw. Each is keyed by its period, so that a step keeps the neighbour that is already drawn. */
export const usePages = (shown: Shown) => {
  const { previous, period, next, zoom } = shown;
  const [restedOn, setRestedOn] = useState<Shown>();
  // A zoomed window can move into another day, and must not be replaced under the finger.
  const [lastWhole, setLastWhole] = useState(period.from);
  if (!zoom && lastWhole !== period.from) setLastWhole(period.from);

  // Deferred like the list under the chart, whose drawing each of a neighbour's reads would otherwise restart.
  const listed = useDeferredValue(shown);
  useEffect(() => {
    if (listed.zoom) return;
    const timer = setTimeout(() => startTransition(() => setRestedOn(listed)), READY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [listed]);

  const periods = restedOn === shown && !zoom ? [previous, period, next] : [null, period];
  return {
    pages: periods.flatMap((page, index) =>
      page ? { key: zoom ? lastWhole : page.from, offset: index - 1, period: page } : [],
    ),
    addNeighbours: () => setRestedOn(shown),
  };
};
