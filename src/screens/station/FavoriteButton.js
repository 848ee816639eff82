import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { StarIcon } from '../../components/StarIcon';
import { MAX_FAVORITE_COUNT } from '../../config/limits';
import { MOTION_MS } from '../../config/theme';
import { usePalette } from '../../hooks/usePalette';
import { useToast } from '../../hooks/useToast';
import { addFavorite, removeFavorite, selectIsFavorite } from '../../store/favorites';

export function FavoriteButton({ station }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const showToast = useToast();
  const isFavorite = useSelector((state) => selectIsFavorite(state, station.id));
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleFavorite() {
    if (isFavorite) {
      dispatch(removeFavorite(station.id));
    } else if (dispatch(addFavorite(station.id)) === 'limitReached') {
      showToast({ message: `Favorites are limited to ${MAX_FAVORITE_COUNT}.` });
    } else {
      scale.set(withSequence(withTiming(1.25, { duration: MOTION_MS.press }), withSpring(1)));
    }
  }

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        icon={StarIcon}
        iconProps={isFavorite && { isFilled: true, color: palette.headerFavorite }}
        variant="header"
        label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
        hapticStrength="medium"
        onPress={toggleFavorite}
      />
    </Animated.View>
  );
}
