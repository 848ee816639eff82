import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SPACE } from '../../config/theme';
import { listStyles } from './listStyles';

/** A pushed screen: the Back button and title, scrolling content, and an optional fixed footer. */
export function StackLayout({ title, refreshControl, footer, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACE.lg + (footer ? 0 : insets.bottom);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
      </View>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[listStyles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
