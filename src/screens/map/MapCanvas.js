import { useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import { useMapSources } from './useMapSources';

const CAMERA_ANIMATION_MS = 600;

/** Separate from the screen, so that moving trains re-render nothing but the map. */
export function MapCanvas({ selection, ...mapProps }) {
  const { loadMapComponent } = useServices();
  const [MapComponent] = useState(() => loadMapComponent());
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const sources = useMapSources(selection, scheme);
  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  return (
    <View
      accessible
      role="img"
      aria-label="Map of the rail system. Stations and their exits are also listed under All Stations."
      style={StyleSheet.absoluteFill}
    >
      <MapComponent scheme={scheme} sources={sources} animationMs={animationMs} {...mapProps} />
    </View>
  );
}
