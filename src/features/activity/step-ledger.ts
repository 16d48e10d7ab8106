/**
 * Steps booked between fixed, ascending times, which are named by index. Booking and summing each take logarithmic
 * time, however the samples nest, because the sums are kept in Fenwick trees.
 */
export const createStepLedger = (times: Float64Array) => {
  const size = times.length;
  // The steps before a time t are (sum of rates) × t + (sum of offsets), both summed over earlier indices.
  const rates = new Float64Array(size + 1);
  const offsets = new Float64Array(size + 1);
  /** For each index, how far on the next one lies whose interval no sample has claimed. */
  const skips = new Uint32Array(size + 1);

  const add = (index: number, rate: number, steps: number) => {
    const offset = steps - rate * (times[index] - times[0]);
    for (let node = index + 1; node <= size; node += node & -node) {
      rates[node] += rate;
      offsets[node] += offset;
    }
  };

  const stepsBefore = (index: number) => {
    const elapsed = times[index] - times[0];
    let steps = 0;
    for (let node = index; node > 0; node &= node - 1) steps += rates[node] * elapsed + offsets[node];
    return steps;
  };

  const nextUnclaimed = (start: number) => {
    let index = start;
    for (; skips[index]; index += skips[index]) skips[index] += skips[index + skips[index]];
    return index;
  };

  return {
    stepsBetween: (first: number, last: number) => stepsBefore(last) - stepsBefore(first),
    bookInstant: (index: number, steps: number) => add(index, 0, steps),
    bookPace(first: number, last: number, rate: number) {
      add(first, rate, 0);
      add(last, -rate, 0);
    },
    /** Claims all the time between two indices. Gives the start of each interval that had no claim before. */
    claim(first: number, last: number) {
      const claimed: number[] = [];
      for (let index = nextUnclaimed(first); index < last; index = nextUnclaimed(index + 1)) {
        claimed.push(index);
        skips[index] = 1;
      }
      return claimed;
    },
  };
};
