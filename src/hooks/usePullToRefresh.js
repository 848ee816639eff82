import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshFeeds } from '../store/feedRefresh';
import { usePalette } from './usePalette';

/** Returns the props of a `RefreshControl`. Automatic polls never show its spinner. */
export function usePullToRefresh(onPull) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    onPull?.();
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
