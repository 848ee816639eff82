import { StyleSheet, View } from 'react-native';
import { SPACE } from '../config/theme';
import { AppText } from './AppText';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingTop: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs },
});
