import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createBasemapStyle } from './style/basemapStyle';

/**
 * Combines a map view (NativeMap, or the preview's) with two functions that each resolve to a URL.
 * If either rejects, the view draws everything that does not depend on it.
 */
export function withBasemap(MapView, { loadTiles, loadGlyphs }) {
  return function MapWithBasemap({ scheme, sources, onBasemapError, ...viewProps }) {
    const [urls, setUrls] = useState(null);
    const mapStyle = useMemo(() => urls && createBasemapStyle(scheme, urls), [scheme, urls]);
    const reportError = useEffectEvent(onBasemapError);

    useEffect(() => {
      const loadUrl = (load) =>
        load().catch((error) => {
          reportError(error);
          return null;
        });
      Promise.all([loadUrl(loadTiles), loadUrl(loadGlyphs)]).then(([tilesUrl, glyphsUrl]) =>
        setUrls({ tilesUrl, glyphsUrl }),
      );
    }, []);

    if (!urls) return null;
    const drawableSources = sources.filter((source) => urls.glyphsUrl || !source.requiresGlyphs);
    return <MapView mapStyle={mapStyle} sources={drawableSources} {...viewProps} />;
  };
}
