import { useFonts } from 'expo-font';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from '../../src/config/fonts';
import { usePalette } from '../../src/hooks/usePalette';
import { ErrorScreen } from '../../src/screens/ErrorScreen';

/** What the OS draws from the splash screen plugin's options in app.config.js. */
function Splash() {
  return (
    <View style={[styles.splash, { backgroundColor: usePalette().header }]}>
      <Image
        source={require('../../assets/splash-icon.png')}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

/** After a real render failure, the development error overlay would cover this screen. */
function RenderFailure() {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  if (!areFontsLoaded) return null;
  return (
    <SafeAreaProvider>
      <ErrorScreen resetErrorBoundary={() => window.location.assign('/')} />
    </SafeAreaProvider>
  );
}

export const STANDALONE_SCREENS = { splash: Splash, error: RenderFailure };

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { width: 192, height: 192 },
});
