import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Modal, Platform, Pressable, Text, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { G, Path, Rect, Svg } from 'react-native-svg';
import { AlertWords } from '@/components/AlertWords';
import { phoneFaults } from './support/phone-faults';

const Stack = createNativeStackNavigator();
const PAINT = 'url(#zones)';

const chart = (
  <GestureDetector gesture={Gesture.Tap()}>
    <View />
  </GestureDetector>
);
const drawn = (shape) => <Svg>{shape}</Svg>;
const hiddenBy = (style) => <View style={style}>{chart}</View>;
const marker = (backgroundColor) => (
  <View>
    {chart}
    <Pressable style={{ position: 'absolute', backgroundColor }} />
  </View>
);
const modalIn = (Frame) => (
  <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home">{() => null}</Stack.Screen>
      <Stack.Screen name="Form" options={{ presentation: 'fullScreenModal' }}>
        {() => (
          <Frame>
            <SafeAreaView />
          </Frame>
        )}
      </Stack.Screen>
    </Stack.Navigator>
  </NavigationContainer>
);
const alertIn = (Shown) => <Shown role="alert">Not saved</Shown>;

const FLOOD = 'gradient on an empty shape';

// Each sample is drawn once with a value that breaks on that phone, and once with one that does not.
test.each([
  [FLOOD, 'ios', (d) => drawn(<Path d={d} fill={PAINT} />), '', 'M0 0h5v5z'],
  [FLOOD, 'ios', (d) => drawn(<Path d={d} stroke={PAINT} />), 'M3 4', 'M3 4L5 6'],
  [FLOOD, 'ios', (height) => drawn(<Rect width={4} height={height} fill={PAINT} />), 0, 1],
  [
    FLOOD,
    'ios',
    (fill) =>
      drawn(
        <G fill={PAINT}>
          <Path d="" fill={fill} />
        </G>,
      ),
    undefined,
    'red',
  ],
  ['gesture detector without a native view', 'ios', hiddenBy, { display: 'none' }, { opacity: 0 }],
  ['modal without its own safe-area provider', 'ios', modalIn, View, SafeAreaProvider],
  [
    'multiline field that stays under the keyboard',
    'ios',
    (on) => <TextInput multiline scrollEnabled={on} />,
    undefined,
    false,
  ],
  ['clear button over a tap detector', 'android', marker, 'transparent', '#ffffff01'],
  ["React Native's Modal", Platform.OS, (Frame) => <Frame />, Modal, View],
  ['silent live region', Platform.OS, (live) => <View aria-live={live} />, 'polite', undefined],
  ['silent alert', Platform.OS, alertIn, Text, AlertWords],
])('the walk finds a %s on %s, and passes the mended form', (fault, platform, sample, broken, mended) => {
  const faultsOf = (value) => {
    const { unmount } = render(sample(value));
    const found = new Set(phoneFaults().map((found) => found.fault));
    unmount();
    return [...found];
  };
  expect(faultsOf(broken)).toEqual(platform === Platform.OS ? [fault] : []);
  expect(faultsOf(mended)).toEqual([]);
});
