import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BackgroundTasks } from '../components/app/BackgroundTasks';
import { CrashScreen } from '../components/app/CrashScreen';
import { RootNavigator } from '../components/app/RootNavigator';
import { Overlays } from '../components/ui/Overlays';
import { useClockUpdates } from '../hooks/useClock';
import { useStartup } from '../hooks/useSession';

export { CrashScreen as ErrorBoundary };

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({
    NotoSansJP_400Regular,
    NotoSansJP_700Bold,
    MaterialDesignIcons,
  });
  const startup = useStartup();
  const isReady = (areFontsLoaded || fontError !== null) && !startup.isPending;
  useClockUpdates();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (startup.isError) return <CrashScreen retry={async () => void (await startup.refetch())} />;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <RootNavigator />
      <BackgroundTasks />
      <Overlays />
    </GestureHandlerRootView>
  );
}
