import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { LineDiscs } from '../../components/LineDisc';
import { MOTION_MS, SPACE } from '../../config/theme';
import { useLines } from '../../hooks/useLines';
import { usePalette } from '../../hooks/usePalette';

const NO_LINE_IDS = [];

/** The frame of every selection's card. Its content scrolls when large text exceeds `maxHeight`. */
export function MapCard({ title, lineIds = NO_LINE_IDS, maxHeight, onClose, children }) {
  const lines = useLines(lineIds);
  const { floatingShadow, outline } = usePalette();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View entering={FadeInDown.duration(MOTION_MS.transition)}>
      <Card
        testID="map-card"
        style={[styles.card, { maxHeight, borderColor: outline, boxShadow: floatingShadow }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <View style={styles.heading}>
              <AppText variant="cardTitle" role="heading" style={styles.title}>
                {title}
              </AppText>
              {lines.length > 0 && <LineDiscs lines={lines} size={20} />}
            </View>
            <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
          </View>
          {children}
        </ScrollView>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
  header: { flexDirection: 'row', marginRight: -SPACE.md, marginBottom: -SPACE.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    paddingVertical: 9,
  },
  title: { flexShrink: 1 },
});
