import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PhotoGrid } from '@/features/photos/PhotoGrid';
import { useOnboardingDone } from '@/features/settings/onboarding.vm';
import { palette } from '@/styles/tokens';
import { AboutPage } from './about/AboutPage';
import { BulkAddPage } from './bulk-add/BulkAddPage';
import { CalendarPage } from './calendar/CalendarPage';
import { ConflictsPage } from './conflicts/ConflictsPage';
import { ExchangePage } from './exchange/ExchangePage';
import { GalleryPage } from './gallery/GalleryPage';
import { MealEditorPage } from './meal-editor/MealEditorPage';
import { OnboardingPage } from './onboarding/OnboardingPage';
import type { Routes } from './routes';
import { SettingsPage } from './settings/SettingsPage';
import { TimelinePage } from './timeline/TimelinePage';
import { useFreshness } from './useFreshness';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.paper, primary: palette.teal } };

// On iOS a modal lies outside the root's provider, and would not hear of its insets.
const withOwnInsets = ({ children }: PropsWithChildren) => <SafeAreaProvider>{children}</SafeAreaProvider>;

export const AppNavigator = () => {
  const [onboardingDone] = useOnboardingDone();
  useFreshness();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingDone ? (
          <>
            <Stack.Screen name="Timeline" component={TimelinePage} />
            <Stack.Screen name="Gallery" component={GalleryPage} />
            <Stack.Screen name="Exchange" component={ExchangePage} />
            <Stack.Screen name="Settings" component={SettingsPage} />
            <Stack.Screen name="Conflicts" component={ConflictsPage} />
            <Stack.Screen name="About" component={AboutPage} />
            {/* Full screen, because an iOS sheet's offset hides the foot of a form behind the keyboard. */}
            <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }} screenLayout={withOwnInsets}>
              <Stack.Screen name="Calendar" component={CalendarPage} />
              <Stack.Screen name="MealEditor" component={MealEditorPage} />
              <Stack.Screen name="BulkAdd" component={BulkAddPage} />
              <Stack.Screen name="PhotoGrid" component={PhotoGrid} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingPage} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
