import { health } from './health';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, BackHandler } from 'react-native';
import { createdStores } from 'zustand';
import { refreshLocale } from '@/lib/locale/locale.store';
import { refreshClock } from '@/lib/time/clock.store';
import { GlucoseApp } from '../../../app/GlucoseApp';
import { phone as photoLibrary } from '../../photos/fake-media-library';

// The whole app, through the real adapters and libraries, down to fakes of the native modules.
// Import this first. Time is faked, so that waiting costs nothing.

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const createdStores = [];
  const create = (fill) => {
    if (!fill) return create;
    createdStores.push(zustand.create(fill));
    return createdStores.at(-1);
  };
  return { ...zustand, create, createdStores };
});

// Jest has no layout, so the list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

/** A Wednesday evening. */
export const NOW = Date.parse('2024-01-24T20:00:00Z');
export const today = (clock) => Date.parse(`2024-01-24T${clock}:00Z`);

const listenTo = (emitter, wanted) => {
  const listeners = new Set();
  emitter.addEventListener = (event, listener) => {
    if (event === wanted) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
};
const appStateListeners = listenTo(AppState, 'change');
const backListeners = listenTo(BackHandler, 'hardwareBackPress');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  health.native.reset();
  photoLibrary.reset();
});

/** More renders than this in a second are a loop. */
const RESTLESS = 100;
let renders = 0;

/** Lets a second pass, in which reads finish, neighbouring pages are drawn and announcements are made. */
export const rest = async () => {
  renders = 0;
  for (let turn = 0; turn < 8; turn++) await act(() => jest.advanceTimersByTimeAsync(125));
  expect(renders).toBeLessThan(RESTLESS);
};

const pressAndRest = async (finding) => {
  fireEvent.press(await finding);
  await rest();
};
export const press = (testID) => pressAndRest(screen.findByTestId(testID, {}, { timeout: 60_000 }));
export const pressButton = (name) => pressAndRest(screen.findByRole('button', { name }));

/** A first launch, up to the onboarding screen. */
export const install = async () => {
  for (const store of createdStores) store.setState(store.getInitialState(), true);
  refreshLocale();
  refreshClock();
  render(
    <Profiler id="app" onRender={() => renders++}>
      <GlucoseApp />
    </Profiler>,
  );
  await screen.findByTestId('onboarding-continue', {}, { timeout: 600_000 });
};

/** A first launch, up to the timeline. */
export const launch = async () => {
  await install();
  await press('onboarding-continue');
  await screen.findByTestId('period-title');
};

export const returnToApp = async () => {
  for (const state of ['background', 'active']) {
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
  }
  await rest();
};

/** Android's Back. Gives false where it would have left the app. */
export const pressBack = async () => {
  const handled = await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await rest();
  return handled;
};

const EVEN_HIDDEN = { includeHiddenElements: true };
export const marks = (testID) => screen.queryAllByTestId(testID, EVEN_HIDDEN);
export const figure = (name) => screen.getByTestId(`stat-${name}`, EVEN_HIDDEN);
