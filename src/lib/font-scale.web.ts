// React Native's font scale is always 1 in a browser, so follow the browser's own text size.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useFontScale = () => scale;
