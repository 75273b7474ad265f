import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureRoot } from '../gestures/Swipe';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, palettes } from '../../shared/theme';
import { KeyboardRoot } from './KeyboardArea';
import { SheetHost } from './SheetLayer';
import { SharedWebViewRoot } from '../RichText/frame/SharedWebView';
import { SchemeContext } from '../theme';
import { ToastProvider } from '../feedback/Toast';

/** What every screen stands in: the colour scheme, the centred column and the platform's roots. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <GestureRoot style={[styles.page, { backgroundColor: palettes[scheme].paper }]}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider>
          <KeyboardRoot>
            <SharedWebViewRoot>
              <View style={styles.column}>
                <SheetHost>
                  <ToastProvider>{children}</ToastProvider>
                </SheetHost>
              </View>
            </SharedWebViewRoot>
          </KeyboardRoot>
        </SafeAreaProvider>
      </GestureRoot>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
});
