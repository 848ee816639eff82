import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { frameMarker, frameRider, frameStation, frameSystem, frameWalk } from '../../map/camera';
import { selectLocation } from '../../store/location';
import { selectNetworkIndex } from '../../store/schedule';
import { selectSettings } from '../../store/settings';
import { createFocusView, createOpeningView, resolveSelection } from './mapView';

/** Holds what is selected and where the camera goes. Each new `focus` object replaces both. */
export function useMapView(focus, viewports) {
  const networkIndex = useSelector(selectNetworkIndex);
  const { position } = useSelector(selectLocation);
  const { stepFreeOnly } = useSelector(selectSettings);

  const [appliedFocus, setAppliedFocus] = useState(focus);
  const [view, setView] = useState(
    () => createFocusView(focus, networkIndex) ?? createOpeningView(position, networkIndex),
  );
  if (focus !== appliedFocus) {
    setAppliedFocus(focus);
    setView(createFocusView(focus, networkIndex) ?? view);
  }

  const { computeCamera } = view;
  const camera = useMemo(() => computeCamera(viewports), [computeCamera, viewports]);
  const selection = useMemo(
    () => resolveSelection(view.selection, networkIndex, stepFreeOnly),
    [view.selection, networkIndex, stepFreeOnly],
  );

  function selectTarget(nextSelection, currentZoom) {
    const { pin, entrance, station } = resolveSelection(nextSelection, networkIndex, stepFreeOnly);
    setView({
      selection: nextSelection,
      computeCamera: ({ withCard }) =>
        pin && entrance
          ? frameWalk({ station, entrance, pin }, withCard)
          : frameMarker(pin ?? entrance ?? station, currentZoom, withCard),
    });
  }

  function showExits(station) {
    setView({
      ...view,
      computeCamera: ({ withCard }) => frameStation(station, networkIndex, withCard),
    });
  }

  function showWithoutCard(frameTarget, target) {
    setView({
      selection: null,
      computeCamera: ({ withoutCard }) => frameTarget(target, withoutCard),
    });
  }

  return {
    selection,
    camera,
    selectTarget,
    showExits,
    clearSelection: () => setView({ ...view, selection: null }),
    showSystem: () => showWithoutCard(frameSystem, networkIndex),
    showRider: (riderPosition) => showWithoutCard(frameRider, riderPosition),
  };
}
