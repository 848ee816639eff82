import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { FONTS, RADIUS, SPACE, TAB_BAR_HEIGHT } from '../config/theme';
import { usePalette } from '../hooks/usePalette';

// VoiceOver has no trait for the "tab" role, so the control would not be announced as one.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function TabButton({ options, isSelected, onPress }) {
  const palette = usePalette();
  const { title, tabBarIcon: Icon, tabBarBadge: badgeCount = 0 } = options;
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${title}, ${badgeCount} active` : title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[styles.pill, isSelected && { backgroundColor: palette.accentTint }]}
      >
        <Icon size={22} color={palette[color]} />
        {badgeCount > 0 && (
          <View
            style={[
              styles.badge,
              { backgroundColor: palette.danger, borderColor: palette.surface },
            ]}
          >
            <AppText
              variant="caption"
              color="onDanger"
              allowFontScaling={false}
              style={styles.bold}
            >
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        color={color}
        allowFontScaling={false}
        style={[styles.label, isSelected && styles.bold]}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const palette = usePalette();
  const barStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: palette.surface,
    borderTopColor: palette.divider,
  };

  function selectTab(route) {
    // Lists listen to this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, height: TAB_BAR_HEIGHT },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 32,
    borderRadius: RADIUS.pill,
  },
  // The longest title is slightly wider than a fifth of a 320 pt screen.
  label: { width: 76, letterSpacing: -0.15, textAlign: 'center' },
  bold: { fontFamily: FONTS.bold },
  badge: {
    position: 'absolute',
    top: -5,
    right: 1,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
