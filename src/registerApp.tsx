import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProvider } from './components/app/AppProvider';
import { createRuntime } from './services/runtime';
import type { Services } from './services/services';

export function registerApp(services: Services) {
  const runtime = createRuntime(services);
  const routes = require.context('./app');
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppProvider runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProvider>
  ));
}
