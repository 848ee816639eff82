import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { requestLocation, selectLocation } from '../store/location';
import { LocationStatus } from './nearby/LocationStatus';
import { NearbyStations } from './nearby/NearbyStations';
import { listStyles } from './shared/listStyles';
import { TabLayout } from './shared/TabLayout';

export function NearbyScreen() {
  const dispatch = useDispatch();
  const { status, position } = useSelector(selectLocation);
  const scrollRef = useTabScrollRef();
  const refreshProps = usePullToRefresh();

  useFocusEffect(
    useCallback(() => {
      dispatch(requestLocation());
    }, [dispatch]),
  );

  return (
    <TabLayout title="Nearby" subtitle={status === 'ready' ? null : 'The closest stations'}>
      <ScrollView
        ref={scrollRef}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={listStyles.content}
      >
        {status === 'ready' ? (
          <NearbyStations position={position} />
        ) : (
          <LocationStatus status={status} />
        )}
      </ScrollView>
    </TabLayout>
  );
}
