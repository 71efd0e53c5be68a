import { wrapLng } from '@cwm/core';
import {
  Camera as CameraControl,
  Map as MapView,
  type CameraRef,
  type StyleSpecification,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ZOOM, type Camera } from './geometry/viewport';
import { Shapes } from './maplibre/layers';
import { MapLibreAnchor } from './maplibre/MapLibreAnchor';
import { Ground, Streets } from './maplibre/Streets';
import type { WarningMapProps } from './mapProps';
import { MapMarkers } from './markers/MapMarkers';
import { OverMap } from './OverMap';
import type { JumpTo } from './useCamera';
import { useMapScene } from './useMapScene';
import { useMapStyles } from './warningMap.styles';

/** Names no server. Everything is drawn by children, since a changed style reloads the whole map. */
const EMPTY_STYLE: StyleSpecification = { version: 8, sources: {}, layers: [] };
/** MapLibre counts zoom in street tiles of 512 points, so its numbers are one lower. */
const ZOOM_SHIFT = 1;

function cameraOf({ center: [lng, lat], zoom }: ViewState): Camera {
  return { centre: { lat, lng }, zoom: zoom + ZOOM_SHIFT };
}

/** Android's map, on MapLibre. */
export const WarningMap = memo(function WarningMap(props: WarningMapProps): ReactElement {
  const { streetSource, streetLayers } = props;
  const styles = useMapStyles();
  const camera = useRef<CameraRef>(null);
  const [ready, setReady] = useState(false);

  const jumpTo = useCallback<JumpTo>(({ centre, zoom }) => {
    camera.current?.jumpTo({ center: [wrapLng(centre.lng), centre.lat], zoom: zoom - ZOOM_SHIFT });
  }, []);
  const scene = useMapScene(props, ready ? jumpTo : null);

  return (
    <View style={styles.ground} onLayout={scene.onLayout}>
      <MapView
        mapStyle={EMPTY_STYLE}
        touchRotate={false}
        touchPitch={false}
        attribution={false}
        logo={false}
        compass={false}
        onDidFinishLoadingStyle={() => setReady(true)}
        onRegionWillChange={({ nativeEvent }) => {
          // The library counts an animation that the app started as user interaction too.
          if (nativeEvent.userInteraction && !nativeEvent.animated) scene.onGesture();
        }}
        onRegionIsChanging={({ nativeEvent }) => scene.onMove(cameraOf(nativeEvent))}
        onRegionDidChange={({ nativeEvent }) => scene.onRest(cameraOf(nativeEvent))}
        onPress={({ nativeEvent: { lngLat } }) => scene.pressAt({ lng: lngLat[0], lat: lngLat[1] })}
      >
        <CameraControl ref={camera} minZoom={ZOOM.min - ZOOM_SHIFT} maxZoom={ZOOM.max - ZOOM_SHIFT} />
        <Ground />
        <Streets source={streetSource} layers={streetLayers} />
        {/* Layers stack in the order of their mounting, so each stays mounted even when it is empty. */}
        {scene.drawings.map((drawing) => (
          <Shapes key={drawing.name} {...drawing} />
        ))}
        <MapMarkers Anchor={MapLibreAnchor} map={props} scene={scene} />
      </MapView>
      <OverMap map={props} view={scene.view} />
    </View>
  );
});
