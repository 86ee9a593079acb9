import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { Icon, type IconName } from '../shared/components';
import { navigationRef } from '../shared/navigation';
import { useIsDark } from '../shared/theme';
import { navigationTheme, paperTheme } from '../shared/theme/libraryThemes';
import { linking } from '../shared/device/linking';
import { ErrorBoundary } from './ErrorBoundary';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} colour={color} />
  ),
};
const DOCUMENT_TITLE = { formatter: () => t('common.appName') };

export function Providers({ children }: { children: ReactNode }) {
  const dark = useIsDark();
  const themes = useMemo(
    () => ({ paper: paperTheme(dark), navigation: navigationTheme(dark) }),
    [dark],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={themes.paper} settings={PAPER_SETTINGS}>
          <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
          <ErrorBoundary>
            <NavigationContainer
              ref={navigationRef}
              theme={themes.navigation}
              documentTitle={DOCUMENT_TITLE}
              linking={linking}
            >
              {children}
            </NavigationContainer>
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
