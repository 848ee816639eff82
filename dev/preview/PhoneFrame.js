import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

/** On a phone, a strip below the app says that its data is not live. */
export function PhoneFrame({ preview, children }) {
  return (
    <View style={styles.frame}>
      {children}
      <Text style={styles.notice}>{preview.notice}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  notice: {
    paddingTop: 4,
    paddingBottom: 4 + (initialWindowMetrics?.insets.bottom ?? 0),
    backgroundColor: '#FFF1DB',
    color: '#8A4B00',
    textAlign: 'center',
  },
});
