import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform, processColor, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

// What renders well in a browser and breaks on a phone. Each rule names the native source that it follows.

const isHost = (node) => typeof node.type === 'string';
const styleOf = (node) => (isHost(node) && StyleSheet.flatten(node.props.style)) || {};
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

const isNativeModal = (node) =>
  node.type === Modal || (isHost(node) && (node.props.stackPresentation ?? 'push') !== 'push');

const SIZES = new Map(
  Object.entries({ RNSVGRect: ['width', 'height'], RNSVGCircle: ['r'], RNSVGEllipse: ['rx', 'ry'] }),
);

const enclosesNothing = ({ type, props }) => {
  if (type === 'RNSVGPath') return !/[lhvcsqta]/i.test(props.d ?? '') || /NaN|Infinity/.test(props.d);
  const sizes = SIZES.get(type) ?? [];
  return sizes.some((size) => !(parseFloat(props[size]) > 0));
};

/** A shape takes its fill and its stroke from the nearest element that sets them. */
const hasGradient = (path) =>
  ['fill', 'stroke'].some(
    (paint) => path.findLast(({ props }) => props.propList?.includes(paint))?.props[paint]?.brushRef,
  );

const isClear = (node) => Number(processColor(styleOf(node).backgroundColor) ?? 0) >>> 24 === 0;
const stopsTouches = (node) =>
  !isClear(node) && (styleOf(node).pointerEvents ?? node.props.pointerEvents) !== 'box-none';

const hearsTaps = (node) =>
  node.type === GestureDetector &&
  node.props.gesture.toGestureArray().some(({ handlerName }) => handlerName === 'TapGestureHandler');

/** Whether the last of the path floats over a tap detector, with nothing that stops a touch in between. */
const letsTapsThrough = (path) => {
  let floats = false;
  for (let depth = path.length - 1; depth > 0 && !stopsTouches(path[depth]); depth--) {
    floats ||= styleOf(path[depth]).position === 'absolute';
    const siblings = path[depth - 1].children;
    const beneath = siblings.slice(0, siblings.indexOf(path[depth]));
    if (floats && beneath.some((sibling) => sibling.findAll?.(hearsTaps).length)) return true;
  }
  return false;
};

const wasAnnounced = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.some(([words]) => text.startsWith(words));

// A rule is given a node and its ancestors, outermost first.
const RULES = {
  ios: {
    // react-native-svg, RNSVGRenderable.mm: it clips to the shape, then fills everything.
    'gradient on an empty shape': (node, above) => enclosesNothing(node) && hasGradient([...above, node]),
    // RNGestureHandlerManager.mm: it waits 2.5 s for a native view, and then gives up for good.
    'gesture detector without a native view': (node, above) =>
      node.type === GestureDetector && [...above, node.find(isHost)].some((view) => styleOf(view).display === 'none'),
    // RNCSafeAreaViewComponentView.mm: it looks for a provider among its native ancestors, which end at the modal.
    'modal without its own safe-area provider': (node, above) =>
      node.type === 'RNCSafeAreaView' &&
      above.findLastIndex(isNativeModal) >= above.findLastIndex(({ type }) => type === SafeAreaProvider),
    // RCTParagraphComponentView.mm: what VoiceOver meets in a text's place has its label, but none of its actions.
    'screen-reader action on text': ({ type, props }) => type === 'Text' && props.accessibilityActions?.length > 0,
    'multiline field that stays under the keyboard': ({ type, props }) =>
      type === 'TextInput' && props.multiline && props.scrollEnabled !== false,
  },
  android: {
    // GestureHandlerOrchestrator.kt: a view group with no background is passed over.
    'clear button over a tap detector': (node, above) =>
      isHost(node) && node.props.onResponderRelease && node.props.accessible && letsTapsThrough([...above, node]),
  },
  both: {
    // It can freeze iOS over a native modal, and on any screen that it closes along with.
    "React Native's Modal": ({ type }) => type === Modal,
    'silent live region': (node) => isHost(node) && (node.props['aria-live'] || node.props.accessibilityLiveRegion),
    'silent alert': (node) => isHost(node) && node.props.role === 'alert' && !wasAnnounced(textOf(node)),
  },
};

const placeOf = (path) =>
  path
    .map(({ type }) => type.name)
    .filter((name) => name && !/^(View|Text|Pressable|Component)$/.test(name))
    .slice(-4)
    .join(' › ');

/** Walks all that is rendered, hidden parts too, and lists what would go wrong on the phone under test. */
export const phoneFaults = () => {
  const rules = Object.entries({ ...RULES[Platform.OS], ...RULES.both });
  const faults = [];
  const above = [];
  const visit = (node) => {
    if (typeof node === 'string') return;
    for (const [fault, applies] of rules) {
      if (applies(node, above)) faults.push({ fault, in: placeOf([...above, node]) });
    }
    above.push(node);
    node.children.forEach(visit);
    above.pop();
  };
  visit(screen.UNSAFE_root);
  return faults;
};
