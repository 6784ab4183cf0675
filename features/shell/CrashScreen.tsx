import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';

import { AppTheme } from './AppTheme';

/**
 * Shown when rendering throws. It replaces the root layout, so it relies on none of its providers:
 * `ScreenScrollView` throws without `KeyboardProvider`.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <AppTheme>
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="construct-outline"
            title="Something went wrong"
            hint="Everything you saved is still on this phone, and a running timer keeps counting."
            action={{ label: 'Restart Storypole', icon: 'refresh', onPress: retry }}
          />
        </ScrollView>
      </SafeAreaView>
    </AppTheme>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1 } });
