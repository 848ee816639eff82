import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshFeeds } from '../store/feedRefresh';
import { refreshLocation } from '../store/location';
import { usePalette } from './usePalette';

/** Returns the props of a `RefreshControl` that rereads the feeds and, if permitted, the position. */
export function usePullToRefresh() {
  const dispatch = useDispatch();
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    dispatch(refreshLocation());
    await dispatch(refreshFeeds());
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: palette.secondaryText,
    colors: [palette.accent],
    progressBackgroundColor: palette.surface,
  };
}
