// Providers only. What the app shows starts in the navigator.
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './src/api/queryClient';
import LaunchGate from './src/components/app/LaunchGate';
import ArmiesAhead from './src/components/armies/ArmiesAhead';
import AppNavigator from './src/navigation/AppNavigator';
import { preloadTabs } from './src/navigation/screenTable';

export default function App() {
    return (
        <SafeAreaProvider>
            <QueryClientProvider client={queryClient}>
                <LaunchGate onSettled={preloadTabs}>
                    <StatusBar style="light" />
                    <AppNavigator />
                    <ArmiesAhead />
                </LaunchGate>
            </QueryClientProvider>
        </SafeAreaProvider>
    );
}
