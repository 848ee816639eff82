import { StackActions } from '@react-navigation/native';

export function getAlertTabParams(alertId, stationId) {
  return { screen: 'Alerts', params: { alertId, stationId } };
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

/** Like `openTarget`, but keeps a Train screen that was opened from the target station. */
export function resumeTarget(navigation, target) {
  const { name, params } = navigation.getCurrentRoute();
  const isOnTrainOfStation =
    name === 'Train' && target.type === 'station' && params.stationId === target.stationId;
  if (!isOnTrainOfStation) openTarget(navigation, target);
}
