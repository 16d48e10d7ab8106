import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { processColor, StyleSheet } from 'react-native';

// Stands in for the native halves of the pickers, the share sheet and the view capture. Import this before the app.

const freshState = () => ({
  /** What the person picks next: a file's text, or photo ids. Null closes the picker. */
  choice: null,
  pickersOpened: 0,
  shared: [],
  /** Called with the view at the moment that it is captured. */
  onCapture: (view) => {},
});

export const sheets = freshState();
beforeEach(() => void Object.assign(sheets, freshState()));

const pick = (toAssets) => async (options) => {
  sheets.pickersOpened += 1;
  return sheets.choice === null ? { canceled: true, assets: null } : { canceled: false, assets: toAssets(options) };
};

const mockViews = [];

const mockNative = {
  getDocumentAsync: pick(() => {
    const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
    copy.create({ intermediates: true, overwrite: true });
    copy.write(sheets.choice);
    return [{ uri: copy.uri, name: 'readings.csv' }];
  }),

  launchImageLibraryAsync: pick(({ allowsMultipleSelection }) =>
    sheets.choice
      .slice(0, allowsMultipleSelection ? Infinity : 1)
      .map((id) => ({ assetId: id.replace('ph://', ''), uri: `${Paths.cache.uri}ImagePicker/copy.jpg` })),
  ),

  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    const file = new File(uri);
    sheets.shared.push({ name: file.name, text: file.textSync(), mimeType });
  },

  async captureRef(tag, { format }) {
    const view = screen.UNSAFE_root.find(({ instance }) => instance === mockViews[tag - 1]);
    if (view.props.collapsable !== false) throw new Error(`No view found with reactTag: ${tag}`);
    sheets.onCapture(view);
    const isSolid = processColor(StyleSheet.flatten(view.props.style).backgroundColor) >>> 24 === 255;
    return Buffer.from(`${isSolid ? 'solid' : 'see-through'} ${format}`).toString('base64');
  },
};

jest.mock('../../../node_modules/expo-document-picker/build/ExpoDocumentPicker', () => mockNative);
jest.mock('../../../node_modules/expo-image-picker/src/ExponentImagePicker', () => mockNative);
jest.mock('../../../node_modules/expo-sharing/build/SharingNativeModule', () => mockNative);
jest.mock('../../../node_modules/react-native-view-shot/src/specs/NativeRNViewShot', () => mockNative);
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: (view) => mockViews.indexOf(view) + 1 || mockViews.push(view),
}));
