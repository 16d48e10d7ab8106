/** Where the bounds cross, `low` wins. */
export const clamp = (value: number, low: number, high: number) => {
  'worklet';
  return Math.max(low, Math.min(high, value));
};
