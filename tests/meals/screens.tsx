import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HealthContext } from '@/features/health/health.context';
import { PhotoGrid } from '@/features/photos/PhotoGrid';
import { DatabaseContext } from '@/lib/database/database';
import { PreferencesContext } from '@/lib/preferences';
import { CacheProvider } from '@/providers/CacheProvider';
import { MealsProvider } from '@/providers/MealsProvider';
import { SyncProvider } from '@/providers/SyncProvider';
import { AboutPage } from '../../app/about/AboutPage';
import { BulkAddPage } from '../../app/bulk-add/BulkAddPage';
import { ConflictsPage } from '../../app/conflicts/ConflictsPage';
import { GalleryPage } from '../../app/gallery/GalleryPage';
import { MealEditorPage } from '../../app/meal-editor/MealEditorPage';
import { SettingsPage } from '../../app/settings/SettingsPage';
import { MealNotices } from '../../app/timeline/MealNotices';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Timeline: MealNotices,
  MealEditor: MealEditorPage,
  Gallery: GalleryPage,
  BulkAdd: BulkAddPage,
  PhotoGrid,
  Settings: SettingsPage,
  Conflicts: ConflictsPage,
  About: AboutPage,
};

/** The screens of meals and settings on one device. Its timeline is only the notices. */
export const MealScreens = ({ device, preferences, navigation, home }) => (
  <CacheProvider>
    <DatabaseContext value={device.database}>
      <PreferencesContext value={preferences}>
        <HealthContext value={device.health}>
          <MealsProvider>
            <SyncProvider>
              <NavigationContainer ref={navigation}>
                <Stack.Navigator initialRouteName={home}>
                  {Object.entries(SCREENS).map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                  ))}
                </Stack.Navigator>
              </NavigationContainer>
            </SyncProvider>
          </MealsProvider>
        </HealthContext>
      </PreferencesContext>
    </DatabaseContext>
  </CacheProvider>
);
