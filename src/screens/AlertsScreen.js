import { useEffect } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { Section } from '../components/Section';
import { useAlertList } from '../hooks/useAlertList';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { selectAlertFeed } from '../store/feeds';
import { AlertCard } from './alerts/AlertCard';
import { AlertListStatus } from './alerts/AlertListStatus';
import { FeedAge } from './shared/FeedAge';
import { listStyles } from './shared/listStyles';
import { TabLayout } from './shared/TabLayout';

export function AlertsScreen({ navigation, route }) {
  const { status, active, upcoming } = useAlertList();
  const scrollRef = useTabScrollRef();
  const refreshProps = usePullToRefresh();
  const focus = route.params?.focus;

  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ focus: undefined })),
    [navigation],
  );

  function isFocused(alert) {
    return alert.ids.includes(focus?.alertId);
  }

  const hasFocusEnded = Boolean(focus) && ![...active, ...upcoming].some(isFocused);

  return (
    <TabLayout title="Alerts" subtitle={<FeedAge selectFeed={selectAlertFeed} />}>
      <ScrollView
        ref={scrollRef}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={listStyles.content}
      >
        <AlertListStatus
          status={status}
          activeCount={active.length}
          upcomingCount={upcoming.length}
          hasFocusEnded={hasFocusEnded}
          onRetry={refreshProps.onRefresh}
        />
        {active.map((alert) => (
          <AlertCard
            key={alert.id}
            alert={alert}
            focus={isFocused(alert) ? focus : undefined}
            onReveal={(y) => scrollRef.current.scrollTo({ y })}
          />
        ))}
        {upcoming.length > 0 && (
          <Section title="Upcoming">
            {upcoming.map((alert) => (
              <AlertCard
                key={alert.id}
                alert={alert}
                isUpcoming
                focus={isFocused(alert) ? focus : undefined}
                onReveal={() => scrollRef.current.scrollToEnd()}
              />
            ))}
          </Section>
        )}
      </ScrollView>
    </TabLayout>
  );
}
