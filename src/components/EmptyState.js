import { StyleSheet, View } from 'react-native';
import { SPACE } from '../config/theme';
import { AppText } from './AppText';
import { VaultIllustration } from './VaultIllustration';

/** An illustration, a title, a message, and the next actions as children. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <VaultIllustration icon={icon} tone={tone} />
      <AppText role="heading" variant="cardTitle" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  text: { maxWidth: 310, textAlign: 'center' },
  title: { marginTop: SPACE.sm },
  actions: { width: '100%', maxWidth: 280, gap: SPACE.md, marginTop: SPACE.lg },
});
