import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import AppRoot from './src/components/AppRoot';
import ConfirmDialog from './src/components/ConfirmDialog';
import Toast from './src/components/Toast';
import RootNavigator from './src/navigation/RootNavigator';
import { queryClient } from './src/services/queryClient';

export default function App() {
  return (
    <AppRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <RootNavigator />
          <ConfirmDialog />
          <Toast />
          <StatusBar style="dark" />
        </QueryClientProvider>
      </SafeAreaProvider>
    </AppRoot>
  );
}
