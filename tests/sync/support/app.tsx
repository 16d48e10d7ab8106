import { createNavigationContainerRef } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import * as platform from '@/features/sync/cloud/cloud.platform';
import { openPreferences } from '@/lib/preferences';
import { MealScreens } from '../../meals/screens';
import { openDevice } from '../../meals/support';

configure({ asyncUtilTimeout: 20_000 });

/**
 * Opens one instance of the app for each cloud, side by side, each on Settings with a database of its own. The test
 * file must mock `cloud.platform`, so that no instance can reach a real cloud.
 */
export const openApps = async (clouds, { onboardingDone = true, prepare = async (_device) => {} } = {}) => {
  AppState.addEventListener.mockClear();
  const instances = [];
  const tree = () => (
    <View>
      {instances.map((instance, index) => (
        <View key={index} testID={`app-${index}`}>
          <MealScreens home="Settings" {...instance} />
        </View>
      ))}
    </View>
  );
  render(tree());
  for (const cloud of clouds) {
    const device = await openDevice();
    await prepare(device);
    const preferences = await openPreferences(device.database);
    await preferences.set('onboardingDone', onboardingDone);
    const navigation = createNavigationContainerRef();
    platform.findPersonalCloud.mockReturnValue(cloud);
    instances.push({ device, preferences, navigation });
    screen.rerender(tree());
    await waitFor(() => expect(navigation.isReady()).toBe(true));
  }

  return instances.map(({ device, preferences, navigation }, index) => {
    const view = within(screen.getByTestId(`app-${index}`));
    const press = async (name) => {
      const button = await view.findByRole('button', { name, disabled: false });
      await act(async () => fireEvent.press(button));
    };
    const open = (...route) => act(async () => navigation.navigate(...route));
    const save = async () => {
      await press(/^Save/);
      await waitFor(() => expect(view.queryByTestId('meal-save')).not.toBeOnTheScreen());
    };
    return { ...view, ...device, preferences, press, open, save };
  });
};

export const returnToApp = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('active')));
