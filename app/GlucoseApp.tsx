import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/CrashGuard';
import { AppProviders } from '@/providers/AppProviders';
import { palette } from '@/styles/tokens';
import { AppNavigator } from './AppNavigator';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

export const GlucoseApp = () => {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView style={styles.ground}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <AppProviders>
          {/* This guard restarts the screens and keeps the database open. */}
          <CrashGuard>{(fontsLoaded || fontError) && <AppNavigator />}</CrashGuard>
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: palette.paper } });
