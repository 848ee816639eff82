import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SPACE } from '../../config/theme';
import { FeedAge } from './FeedAge';

/** The header above a tab's content. Without a `subtitle` it shows the age of the tab's feed. */
export function TabLayout({ title, subtitle, selectFeed, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="secondaryText" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </AppText>
          ) : (
            <FeedAge selectFeed={selectFeed} />
          )}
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
