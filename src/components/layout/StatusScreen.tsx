import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { screenStyles } from './ScreenBody';

/** A screen without a header, for states that precede or replace the diary. */
export function StatusScreen({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={screenStyles.screen}>
      <StatusBar style="dark" />
      <ScrollView
        contentContainerStyle={[screenStyles.column, screenStyles.content, styles.centered]}
      >
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
