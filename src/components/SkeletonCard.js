import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { Card, Divider } from './Card';
import { SkeletonRows } from './SkeletonRows';

/** The placeholder for a station card or an alert card. */
export function SkeletonCard() {
  const fill = { backgroundColor: usePalette().fill };
  return (
    <Card style={styles.card}>
      <View style={[styles.bar, styles.title, fill]} />
      <View style={[styles.bar, styles.subtitle, fill]} />
      <Divider />
      <SkeletonRows rowCount={2} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: 10 },
  bar: { borderRadius: RADIUS.pill },
  title: { width: '55%', height: 20 },
  subtitle: { width: '28%', height: 16, marginBottom: SPACE.xs },
});
