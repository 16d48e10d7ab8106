/** How the screens speak of the health store. These are the browser's words; each phone has its own file. */
export const STORE_WORDS = {
  name: 'the health store',
  request:
    'A browser has no health store, so this version keeps its own, on this device. It starts empty: import a CSV file, or try the sample data.',
  directions: 'Allow access to blood glucose in your settings.',
  carbDirections: 'Allow access to carbs in your settings.',
  history: 'Allow access to past data in your settings.',
};
