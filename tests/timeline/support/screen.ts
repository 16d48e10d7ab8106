import { marks, NOW, rest } from '../../phone/support/app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DAY, HOUR, MINUTE } from '@/lib/time/span';
import { health } from '../../phone/support/health';
import { plainly } from './charts';

/** Stores a reading every 15 minutes. `valueAt` gets the date and the hour in UTC, and gives null for a gap. */
export const wearSensor = (firstDate, valueAt, until = NOW) => {
  for (const time of range(Date.parse(firstDate), until, 15 * MINUTE)) {
    const mgdl = valueAt(new Date(time).getUTCDate(), (time % DAY) / HOUR);
    if (mgdl !== null) health.addReading(time, mgdl);
  }
};

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));

/** Each piece of text under an element, without its icons. */
export const wordsIn = (node) =>
  node.type === 'Text'
    ? [
        plainly(textIn(node))
          .replace(/\p{Private_Use}/gu, '')
          .trim(),
      ].filter(Boolean)
    : (node.children ?? []).flatMap(wordsIn);

export const textOf = (testID) => marks(testID).flatMap(wordsIn).join(' ');

export const header = () =>
  marks(/^period-(sub)?title$/)
    .flatMap(wordsIn)
    .join(', ');

export const handles = (pattern) => marks(pattern).map(({ props }) => props.testID);

export const chart = () => screen.getByLabelText(/^Glucose chart/);

/** Takes a screen reader's actions on an element, one after another. */
export const perform = async (find, ...actions) => {
  for (const actionName of actions) {
    expect(find().props.accessibilityActions).toContainEqual({ name: actionName, label: expect.any(String) });
    fireEvent(find(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  await rest();
};

export const lastSpoken = () => plainly(AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0]);
export const allSpoken = () =>
  plainly(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words).join('\n'));

/** Where a view's top left corner lies on the chart, from its own style and those of the views around it. */
export const cornerOf = (view) => {
  if (view.type === GestureDetector) return { x: 0, y: 0 };
  const parent = cornerOf(view.parent);
  if (typeof view.type !== 'string') return parent;
  const { left = 0, marginLeft = 0, top = 0, width = '100%', transform } = StyleSheet.flatten(view.props.style);
  const points = (length) => (typeof length === 'string' ? (parseFloat(length) * parent.width) / 100 : length);
  const x = parent.x + points(left) + marginLeft + (transform?.[0].translateX ?? 0);
  return { x, y: parent.y + top, width: points(width) };
};

/** Makes a gesture at a share of the plot's width, and at a value. */
export const touch = async (gesture, share, mgdl = 250) => {
  const { x, y, width, height } = marks('reference-band')[0].props;
  const point = { x: x + share * width, y: y + (height * (180 - mgdl)) / 110 };
  act(() =>
    fireGestureHandler(
      getByGestureTestId(gesture),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state })),
    ),
  );
  await rest();
};
