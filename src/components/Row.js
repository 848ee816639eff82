import { Pressable, StyleSheet, View } from 'react-native';
import { SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';

/** A row of a card. With `onPress` it is a button that highlights while pressed. */
export function Row({ onPress, style, ...props }) {
  const palette = usePalette();
  if (!onPress) return <View style={[styles.row, style]} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, style, pressed && { backgroundColor: palette.fill }]}
      {...props}
    />
  );
}

/** The text of a row: it takes the remaining width and wraps. */
export function RowText({ title, detail, titleColor, children }) {
  return (
    <View style={styles.text}>
      <AppText variant="rowTitle" color={titleColor}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" color="secondaryText">
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
