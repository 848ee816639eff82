import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONE_COLORS = {
  neutral: { background: 'fill', title: 'text', detail: 'secondaryText' },
  accent: { background: 'accentTint', title: 'accent', detail: 'accent' },
  warning: { background: 'warningTint', title: 'warning', detail: 'warning' },
};

/** A tinted banner, which with `onPress` is a button. `numberOfLines` truncates the texts. */
export function NoticeBar({
  icon: Icon,
  title,
  detail,
  footnote,
  numberOfLines,
  tone = 'neutral',
  onPress,
}) {
  const palette = usePalette();
  const colors = TONE_COLORS[tone];
  const style = [styles.bar, { backgroundColor: palette[colors.background] }];
  const content = (
    <>
      <Icon size={20} color={palette[colors.title]} />
      <View style={styles.text}>
        <AppText variant="label" color={colors.title} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color={colors.detail} numberOfLines={numberOfLines}>
            {detail}
          </AppText>
        ) : null}
        {footnote ? (
          <AppText
            variant="label"
            color={colors.title}
            numberOfLines={numberOfLines}
            style={styles.footnote}
          >
            {footnote}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <ChevronRight size={18} color={palette[colors.title]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.medium,
  },
  text: { flex: 1 },
  footnote: { paddingTop: SPACE.xs },
});
