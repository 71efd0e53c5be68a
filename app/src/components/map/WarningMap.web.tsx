import 'leaflet/dist/leaflet.css';
import './leaflet/leafletMap.css';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { roughLng } from './geometry/viewport';
import { AreaTarget, Shapes } from './leaflet/layers';
import { LeafletAnchor } from './leaflet/LeafletAnchor';
import { LeafletMapContext, ViewLngContext } from './leaflet/leafletContext';
import { NightFilter } from './leaflet/NightFilter';
import { Streets } from './leaflet/Streets';
import { useLeafletMap } from './leaflet/useLeafletMap';
import type { WarningMapProps } from './mapProps';
import { MapMarkers } from './markers/MapMarkers';
import { OverMap } from './OverMap';
import { OUTLINE_ZOOM } from './useDrawings';
import { useMapStyles } from './warningMap.styles';

/** The browser's map, on Leaflet. */
export const WarningMap = memo(function WarningMap(props: WarningMapProps): ReactElement {
  const { streetSource, streetLayers } = props;
  const styles = useMapStyles();
  const { attach, map, scene } = useLeafletMap(props);
  return (
    <View style={styles.ground} onLayout={scene.onLayout}>
      <div ref={attach} className="warning-map" />
      <NightFilter />
      {scene.view && (
        <LeafletMapContext value={map}>
          <ViewLngContext value={roughLng(scene.view.centre.lng)}>
            <Streets source={streetSource} layers={streetLayers} />
            {scene.drawings.map((drawing) => (
              <Shapes key={drawing.name} {...drawing} />
            ))}
            {scene.view.zoom >= OUTLINE_ZOOM &&
              scene.circles.map((area) => <AreaTarget key={area.id} area={area} />)}
            <MapMarkers Anchor={LeafletAnchor} map={props} scene={scene} />
          </ViewLngContext>
        </LeafletMapContext>
      )}
      <OverMap map={props} view={scene.view} />
    </View>
  );
});
