import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { getLinkTarget, getResumeTarget } from '../domain/launchTarget';
import { useServices } from '../hooks/useServices';
import { selectLastViewed } from '../store/lastViewed';
import { selectResumeCount } from '../store/lifecycle';
import { selectNetworkIndex } from '../store/schedule';
import { watchSelector } from '../store/watchSelector';
import { openTarget, resumeTarget } from './targetRoutes';

/** Navigates on a link, a pressed notification, and a return from the background. */
export function useExternalNavigation(navigationRef) {
  const store = useStore();
  const { clock, notifications, systemLinks } = useServices();

  useEffect(() => {
    function handleResume() {
      const target = getResumeTarget({
        lastViewed: selectLastViewed(store.getState()),
        networkIndex: selectNetworkIndex(store.getState()),
        deviceTimeMs: clock.getTimeMs(),
      });
      resumeTarget(navigationRef, target);
    }

    function handleUrl(url) {
      const target = getLinkTarget(url, selectNetworkIndex(store.getState()));
      if (target) openTarget(navigationRef, target);
    }

    function handleAlertPress(alertId) {
      openTarget(navigationRef, { type: 'alert', alertId });
    }

    const unsubscribeFunctions = [
      watchSelector(store, selectResumeCount, handleResume),
      systemLinks.subscribeToUrls(handleUrl),
      notifications.subscribeToAlertPresses(handleAlertPress),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [clock, navigationRef, notifications, store, systemLinks]);
}
