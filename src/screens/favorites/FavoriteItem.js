import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';
import { playHaptic } from '../../components/haptics';
import { SwipeToRemove } from '../../components/SwipeToRemove';
import { usePalette } from '../../hooks/usePalette';
import { useToast } from '../../hooks/useToast';
import { moveFavorite, removeFavorite, restoreFavorite } from '../../store/favorites';
import { StationCard } from '../shared/StationCard';
import { UnavailableStationCard } from './UnavailableStationCard';

export const DRAG_DELAY_MS = 350;

function selectNextOfEachDirection(directions) {
  return directions.flatMap((direction) => direction.predictions.slice(0, 1));
}

export function FavoriteItem({ favorite, index, favoriteCount }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const palette = usePalette();
  const showToast = useToast();
  const startDrag = useReorderableDrag();
  const { stationId, name, station } = favorite;

  function removeWithUndo() {
    const removal = dispatch(removeFavorite(stationId));
    showToast({
      message: `${name} removed`,
      actionLabel: 'Undo',
      onAction: () => dispatch(restoreFavorite(removal)),
    });
  }

  function moveTo(toIndex) {
    dispatch(moveFavorite({ fromIndex: index, toIndex }));
  }

  function handleLongPress() {
    playHaptic('medium');
    startDrag();
  }

  const actions = [
    index > 0 && { name: 'moveUp', label: 'Move up', handleAction: () => moveTo(index - 1) },
    index < favoriteCount - 1 && {
      name: 'moveDown',
      label: 'Move down',
      handleAction: () => moveTo(index + 1),
    },
    { name: 'remove', label: 'Remove', handleAction: removeWithUndo },
  ].filter(Boolean);

  const gestureProps = {
    onLongPress: handleLongPress,
    delayLongPress: DRAG_DELAY_MS,
    accessibilityActions: actions.map(({ handleAction, ...action }) => action),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find((action) => action.name === nativeEvent.actionName).handleAction(),
  };

  return (
    <SwipeToRemove onRemove={removeWithUndo}>
      {(ignoreDuringSwipe) =>
        station ? (
          <StationCard
            station={station}
            selectPredictions={selectNextOfEachDirection}
            accessory={<GripVertical size={20} color={palette.secondaryText} />}
            onPress={ignoreDuringSwipe(() => navigation.navigate('Station', { stationId }))}
            {...gestureProps}
          />
        ) : (
          <UnavailableStationCard
            name={name}
            onPress={ignoreDuringSwipe(() => navigation.navigate('AllStations'))}
            {...gestureProps}
          />
        )
      }
    </SwipeToRemove>
  );
}
