import { useEffect } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { Section } from '../components/Section';
import { useAlertList } from '../hooks/useAlertList';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { selectAlertFeed } from '../store/feeds';
import { AlertCard } from './alerts/AlertCard';
import { AlertListStatus } from './alerts/AlertListStatus';
import { BackToStationButton } from './alerts/BackToStationButton';
import { listStyles } from './shared/listStyles';
import { TabLayout } from './shared/TabLayout';

/** The params `alertId` and `stationId` name an alert to open, and the station that it came from. */
export function AlertsScreen({ navigation, route }) {
  const { alertId, stationId } = route.params ?? {};
  const { status, active, upcoming } = useAlertList();
  const scrollRef = useTabScrollRef();
  const refreshProps = usePullToRefresh();
  const requestedAlert = [...active, ...upcoming].find((alert) => alert.ids.includes(alertId));

  useEffect(() => navigation.addListener('blur', () => navigation.replaceParams({})), [navigation]);

  // The key mounts the requested card again, so that it starts expanded and reports its layout.
  function getCardKey(alert) {
    return alert === requestedAlert ? `requested:${alert.id}` : alert.id;
  }

  return (
    <TabLayout title="Alerts" selectFeed={selectAlertFeed}>
      <ScrollView
        ref={scrollRef}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={listStyles.content}
      >
        <AlertListStatus
          status={status}
          activeCount={active.length}
          upcomingCount={upcoming.length}
          isRequestedAlertMissing={Boolean(alertId) && !requestedAlert}
          onRetry={refreshProps.onRefresh}
        />
        {active.map((alert) => (
          <AlertCard
            key={getCardKey(alert)}
            alert={alert}
            isRequested={alert === requestedAlert}
            onReveal={(y) => scrollRef.current.scrollTo({ y })}
          />
        ))}
        {upcoming.length > 0 && (
          <Section title="Upcoming">
            {upcoming.map((alert) => (
              <AlertCard key={getCardKey(alert)} alert={alert} isUpcoming />
            ))}
          </Section>
        )}
      </ScrollView>
      {stationId && <BackToStationButton stationId={stationId} />}
    </TabLayout>
  );
}
