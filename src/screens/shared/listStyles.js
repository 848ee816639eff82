import { StyleSheet } from 'react-native';
import { SPACE } from '../../config/theme';

export const listStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
    paddingHorizontal: SPACE.lg,
  },
});
