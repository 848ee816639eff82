import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { usePalette } from '../hooks/usePalette';

export function ErrorScreen({ resetErrorBoundary }) {
  const palette = usePalette();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title="Something went wrong"
          message="Railcue couldn’t show this screen. Your favorites and settings are safe."
        >
          <Button label="Try again" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
