import { Pressable, StyleSheet, View } from 'react-native';
import { SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { useTextColumnStyle } from '../hooks/useTextColumnStyle';
import { AppText } from './AppText';

/**
 * A row of a card. With `onPress` it is a button that highlights while pressed. With `canWrap` its
 * last element moves below large text.
 */
export function Row({ onPress, canWrap = false, style, ...props }) {
  const palette = usePalette();
  const rowStyle = [styles.row, canWrap && styles.wrapping, style];
  if (!onPress) return <View style={rowStyle} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [rowStyle, pressed && { backgroundColor: palette.fill }]}
      {...props}
    />
  );
}

/** The text of a row: it takes the remaining width and wraps. */
export function RowText({ title, detail, titleColor, children }) {
  return (
    <View style={useTextColumnStyle()}>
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
  wrapping: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end', rowGap: 0 },
});
