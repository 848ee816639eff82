import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SPACE } from '../../config/theme';

export function LineFilter({ lines, lineId, onChange }) {
  return (
    <View role="radiogroup" aria-label="Filter by line">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="radio"
          label="All"
          isSelected={lineId === null}
          onPress={() => onChange(null)}
        />
        {lines.map((line) => (
          <Chip
            key={line.id}
            role="radio"
            label={line.name}
            lines={[line]}
            isSelected={line.id === lineId}
            onPress={() => onChange(line.id === lineId ? null : line.id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
