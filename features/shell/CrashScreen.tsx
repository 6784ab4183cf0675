import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Wordmark } from '@/components/Wordmark';

import { AppTheme } from './AppTheme';

/**
 * Shown when rendering throws. It replaces the root layout, so it relies on none of its providers:
 * `ScreenScrollView` throws without `KeyboardProvider`.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <AppTheme>
      <ScreenHeader title={<Wordmark />} navigation="none" />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="construct-outline"
            title="Something went wrong"
            hint="Your saved work is safe, and a running timer keeps counting."
            action={{ label: 'Restart Storypole', icon: 'refresh', onPress: retry }}
          />
        </ScrollView>
      </SafeAreaView>
    </AppTheme>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1 } });
