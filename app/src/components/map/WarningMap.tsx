import { Fragment, memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import { useTheme } from '../../theme/theme';
import type { Camera } from './geometry/viewport';
import { MapKitAnchor } from './mapkit/MapKitAnchor';
import { Shapes } from './mapkit/overlays';
import { NoAppleMap, Shade, Streets } from './mapkit/Streets';
import { cameraOf, fromCoordinate, regionOf, toCoordinate } from './mapkit/region';
import type { WarningMapProps } from './mapProps';
import { MapMarkers } from './markers/MapMarkers';
import { OverMap } from './OverMap';
import type { JumpTo } from './useCamera';
import { useLayerSets } from './useLayerSets';
import { useMapScene } from './useMapScene';
import { useMapStyles } from './warningMap.styles';

/** Metres from the ground; about zoom 18 to zoom 3. */
const CAMERA_RANGE = { minCenterCoordinateDistance: 700, maxCenterCoordinateDistance: 20_000_000 };
/** A tap on a marker can reach the map as well, once it has failed to become a double tap. */
const TAP_ECHO_MS = 600;

/**
 * The iPhone's map, on react-native-maps. It has no initial region: the library mounts `NoAppleMap` only
 * after Apple's map has begun to load, and Apple should not be asked for the walker's street.
 */
export const WarningMap = memo(function WarningMap(props: WarningMapProps): ReactElement {
  const { streetSource, streetLayers, insets } = props;
  const styles = useMapStyles();
  const { dark } = useTheme();
  const layerSets = useLayerSets(streetLayers);
  const map = useRef<MapView>(null);
  const markerPressedAt = useRef(-Infinity);
  const [ready, setReady] = useState(false);

  // After an animated move that changes nothing, the library swallows the next gesture's region.
  const jumpTo = useCallback<JumpTo>((view, zoomChanges) => {
    if (zoomChanges) map.current?.animateToRegion(regionOf(view), 0);
    else map.current?.setCamera({ center: toCoordinate(view.centre) });
  }, []);
  const scene = useMapScene(props, ready ? jumpTo : null);

  const withCamera = (handle: (camera: Camera) => void) => (region: Region) => {
    if (scene.view && region.longitudeDelta > 0) handle(cameraOf(region, scene.view.width));
  };
  const onPress = ({ nativeEvent }: MapPressEvent): void => {
    // A marker's or a polygon's own press bubbles up to here too, before `onMarkerPress` is called.
    if (nativeEvent.action !== 'press') return;
    const isEcho = performance.now() - markerPressedAt.current < TAP_ECHO_MS;
    if (!isEcho) scene.pressAt(fromCoordinate(nativeEvent.coordinate));
  };
  // Apple's map never sets `isGesture`, so gestures are told by their touches.
  const onTouchStart = ({ nativeEvent }: GestureResponderEvent): void => {
    if (nativeEvent.touches.length > 1) scene.onGesture();
  };
  const aboveControls = { top: 0, left: 0, right: 0, bottom: insets.bottom };

  return (
    <View style={styles.ground} onLayout={scene.onLayout} onTouchStart={onTouchStart}>
      <MapView
        ref={map}
        style={styles.map}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        cameraZoomRange={CAMERA_RANGE}
        legalLabelInsets={aboveControls}
        appleLogoInsets={aboveControls}
        onMapReady={() => setReady(true)}
        onPanDrag={scene.onGesture}
        onDoublePress={scene.onGesture}
        onRegionChange={withCamera(scene.onMove)}
        onRegionChangeComplete={withCamera(scene.onRest)}
        onMarkerPress={() => (markerPressedAt.current = performance.now())}
        onPress={onPress}
      >
        <NoAppleMap />
        {layerSets.map(({ id, layers }) => (
          <Streets key={id} source={streetSource} layers={layers} />
        ))}
        {/* Overlays stack in the order of their mounting, so new streets need new shapes above them. */}
        <Fragment key={`${layerSets.at(-1)?.id} ${dark}`}>
          <Shade source={streetSource} layers={streetLayers} />
          {scene.drawings.map((drawing) => (
            <Shapes key={drawing.name} {...drawing} />
          ))}
        </Fragment>
        <MapMarkers Anchor={MapKitAnchor} map={props} scene={scene} />
      </MapView>
      <OverMap map={props} view={scene.view} />
    </View>
  );
});
