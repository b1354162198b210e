import type * as Mapbox from '@rnmapbox/maps';
import { type ReactElement, useEffect, useState } from 'react';
import { NativeModules, StyleSheet } from 'react-native';
import { watchNetwork } from './network';
import type { StreetMapProps } from './street-map-props';

const TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
const PADDING = { paddingTop: 40, paddingRight: 40, paddingBottom: 56, paddingLeft: 40 };
const STYLE_PATIENCE_MS = 8_000;

let loading: Promise<typeof Mapbox> | undefined;

// Importing the library throws without its native half (Expo Go), and Android crashes without a token.
async function loadMapbox(token: string): Promise<typeof Mapbox> {
  const mapbox = await import('@rnmapbox/maps');
  await mapbox.setAccessToken(token);
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}

export function StreetMap({ pins, fallback }: StreetMapProps): ReactElement {
  const [mapbox, setMapbox] = useState<typeof Mapbox | null>(null);
  const [connected, setConnected] = useState(true);
  useEffect(() => watchNetwork(setConnected), []);
  useEffect(() => {
    if (!TOKEN || !NativeModules.RNMBXModule) return;
    (loading ??= loadMapbox(TOKEN)).then(setMapbox, () => setMapbox(null));
  }, []);
  if (!mapbox || !connected || pins.length === 0) return fallback;
  // New places get a new frame and a new try; choosing a pin leaves the traveller's own zoom alone.
  return <FramedMap key={pins.map(({ id }) => id).join()} mapbox={mapbox} pins={pins} fallback={fallback} />;
}

/** Framed on the pins alone: the tiles that it asks Mapbox for say nothing exact about the traveller. */
function FramedMap({ mapbox, pins, fallback }: StreetMapProps & { mapbox: typeof Mapbox }): ReactElement {
  // `onMapLoadingError` is no guide: Android never sends it, and iOS sends it for a single missing tile.
  const [style, setStyle] = useState<'loading' | 'loaded' | 'late'>('loading');
  useEffect(() => {
    if (style !== 'loading') return undefined;
    const timer = setTimeout(() => setStyle('late'), STYLE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [style]);
  if (style === 'late') return fallback;

  const longitudes = pins.map(({ position }) => position.longitude);
  const latitudes = pins.map(({ position }) => position.latitude);
  const stop = {
    bounds: {
      ne: [Math.max(...longitudes), Math.max(...latitudes)],
      sw: [Math.min(...longitudes), Math.min(...latitudes)],
    },
    padding: PADDING,
  } satisfies Mapbox.CameraStop;
  return (
    <mapbox.MapView
      styleURL={mapbox.StyleURL.Light}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingStyle={() => setStyle('loaded')}
      style={styles.map}
    >
      <mapbox.Camera defaultSettings={stop} maxZoomLevel={16} />
      {pins.map(({ id, position, chosen, view }) => (
        <mapbox.MarkerView
          key={id}
          coordinate={[position.longitude, position.latitude]}
          isSelected={chosen}
          allowOverlap
        >
          {view}
        </mapbox.MarkerView>
      ))}
    </mapbox.MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
