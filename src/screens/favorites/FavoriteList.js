import { useMemo, useState } from 'react';
import { Platform, RefreshControl, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { MOTION_MS, SPACE } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTabScrollRef } from '../../hooks/useTabScrollRef';
import { moveFavorite } from '../../store/favorites';
import { FeedNotice } from '../shared/FeedNotice';
import { StorageNotice } from '../shared/StorageNotice';
import { DRAG_DELAY_MS, FavoriteItem } from './FavoriteItem';

const ITEM_TRANSITION = LinearTransition.duration(MOTION_MS.transition);

export function FavoriteList({ favorites }) {
  const dispatch = useDispatch();
  const listRef = useTabScrollRef();
  const refreshProps = usePullToRefresh();
  const [isDragging, setIsDragging] = useState(false);

  // Without the delay this gesture takes the touch from the swipe and from pull to refresh.
  const dragGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);

  function handleDragStart() {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }

  function handleDragEnd() {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }

  // Android's refresh control would follow a card that is dragged down from the top.
  const canRefresh = Platform.OS !== 'android' || !isDragging;

  return (
    <ReorderableList
      ref={listRef}
      data={favorites}
      keyExtractor={(favorite) => favorite.stationId}
      renderItem={({ item, index }) => (
        <FavoriteItem favorite={item} index={index} favoriteCount={favorites.length} />
      )}
      onReorder={({ from, to }) => dispatch(moveFavorite({ fromIndex: from, toIndex: to }))}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      panGesture={dragGesture}
      itemLayoutAnimation={ITEM_TRANSITION}
      initialNumToRender={5}
      refreshControl={<RefreshControl {...refreshProps} enabled={canRefresh} />}
      ListHeaderComponent={
        <>
          <StorageNotice />
          <FeedNotice />
        </>
      }
      ListHeaderComponentStyle={styles.notices}
      ListFooterComponent={
        <AppText variant="secondary" color="secondaryText" style={styles.hint}>
          Hold and drag to reorder. Swipe left to remove.
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  hint: { padding: SPACE.lg, paddingTop: SPACE.sm, textAlign: 'center' },
});
