import { StackActions } from '@react-navigation/native';

/** `focus` is a new object each time, so that the Alerts tab reacts to a repeated request. */
export function getAlertTabParams(alertId) {
  return { screen: 'Alerts', params: { focus: { alertId } } };
}

/** Returns the navigation state of the first frame for a target of `getLaunchTarget`. */
export function getInitialState(target) {
  if (target.type === 'station') {
    const stationRoute = { name: 'Station', params: { stationId: target.stationId } };
    return { routes: [{ name: 'Tabs' }, stationRoute] };
  }
  const params = target.type === 'alert' ? getAlertTabParams(target.alertId) : undefined;
  return { routes: [{ name: 'Tabs', params }] };
}

function openStation(navigation, stationId) {
  const { name, params } = navigation.getCurrentRoute();
  if (name === 'Station' && params.stationId === stationId) return;
  navigation.dispatch(StackActions.popTo('Tabs'));
  navigation.dispatch(StackActions.push('Station', { stationId }));
}

export function openTarget(navigation, target) {
  if (target.type === 'station') {
    openStation(navigation, target.stationId);
    return;
  }
  const params = target.type === 'alert' ? getAlertTabParams(target.alertId) : { screen: 'Nearby' };
  navigation.dispatch(StackActions.popTo('Tabs', params));
}
