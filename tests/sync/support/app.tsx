import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { HealthContext } from '@/features/health/health.context';
import * as platform from '@/features/sync/cloud/cloud.platform';
import { DatabaseContext } from '@/lib/database/database';
import { openPreferences, PreferencesContext } from '@/lib/preferences';
import { CacheProvider } from '@/providers/CacheProvider';
import { MealsProvider } from '@/providers/MealsProvider';
import { SyncProvider } from '@/providers/SyncProvider';
import { AboutPage } from '../../../app/about/AboutPage';
import { ConflictsPage } from '../../../app/conflicts/ConflictsPage';
import { MealEditorPage } from '../../../app/meal-editor/MealEditorPage';
import { SettingsPage } from '../../../app/settings/SettingsPage';
import { MealNotices } from '../../../app/timeline/MealNotices';
import { openDevice } from '../../meals/support';

configure({ asyncUtilTimeout: 20_000 });

const Stack = createNativeStackNavigator();

const Instance = ({ device, preferences, navigation }) => (
  <CacheProvider>
    <DatabaseContext value={device.database}>
      <PreferencesContext value={preferences}>
        <HealthContext value={device.health}>
          <MealsProvider>
            <SyncProvider>
              <NavigationContainer ref={navigation}>
                <Stack.Navigator>
                  <Stack.Screen name="Settings" component={SettingsPage} />
                  <Stack.Screen name="Timeline" component={MealNotices} />
                  <Stack.Screen name="Conflicts" component={ConflictsPage} />
                  <Stack.Screen name="About" component={AboutPage} />
                  <Stack.Screen name="MealEditor" component={MealEditorPage} />
                </Stack.Navigator>
              </NavigationContainer>
            </SyncProvider>
          </MealsProvider>
        </HealthContext>
      </PreferencesContext>
    </DatabaseContext>
  </CacheProvider>
);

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
          <Instance {...instance} />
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
