import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createBasemapStyle } from './style/basemapStyle';

/**
 * Combines a map view (NativeMap, or the preview's) with `loadBasemapUrls`, which resolves to
 * `{ tilesUrl, glyphsUrl }`. If it rejects, the view draws the markers on a blank background.
 */
export function withBasemap(MapView, loadBasemapUrls) {
  return function MapWithBasemap({ scheme, sources, onBasemapError, ...viewProps }) {
    const [basemap, setBasemap] = useState({ status: 'loading', urls: null });
    const mapStyle = useMemo(() => createBasemapStyle(scheme, basemap.urls), [scheme, basemap]);
    const reportError = useEffectEvent(onBasemapError);

    useEffect(() => {
      loadBasemapUrls().then(
        (urls) => setBasemap({ status: 'ready', urls }),
        (error) => {
          setBasemap({ status: 'failed', urls: null });
          reportError(error);
        },
      );
    }, []);

    if (basemap.status === 'loading') return null;
    const drawableSources = sources.filter((source) => basemap.urls || !source.requiresGlyphs);
    return <MapView mapStyle={mapStyle} sources={drawableSources} {...viewProps} />;
  };
}
