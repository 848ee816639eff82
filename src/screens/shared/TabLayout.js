import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SPACE } from '../../config/theme';

/** The large title, `subtitle` element and Settings button above a tab's content. */
export function TabLayout({ title, subtitle, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
          {subtitle}
        </View>
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 76,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingRight: SPACE.lg,
  },
  titles: { flex: 1 },
});
