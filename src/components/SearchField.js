import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput } from 'react-native';
import { FONTS, RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { Card } from './Card';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChange }) {
  const palette = usePalette();
  return (
    <Card style={styles.field}>
      <Search size={20} color={palette.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton icon={X} variant="plain" label="Clear search" onPress={() => onChange('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.medium,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    fontFamily: FONTS.regular,
    fontSize: 17,
    // A focus outline would be cut off by the card's corners.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
