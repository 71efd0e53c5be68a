import 'leaflet/dist/leaflet.css';
import './leaflet/leafletMap.css';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AreaCircle, CellOutline, Halo, Tiles, Veil } from './leaflet/layers';
import { LeafletAnchor } from './leaflet/LeafletAnchor';
import { LeafletMapContext, roughLng, ViewLngContext } from './leaflet/leafletContext';
import { useLeafletMap } from './leaflet/useLeafletMap';
import type { WarningMapProps } from './mapProps';
import { MapMarkers } from './markers/MapMarkers';
import { useMapStyles } from './warningMap.styles';

/** The browser's map, on Leaflet. */
export const WarningMap = memo(function WarningMap(props: WarningMapProps): ReactElement {
  const { tileUrl } = props;
  const styles = useMapStyles();
  const { attach, map, scene } = useLeafletMap(props);
  const { halo } = scene;
  return (
    <View style={styles.ground} onLayout={scene.onLayout}>
      <div ref={attach} className="warning-map" />
      {scene.view && (
        <LeafletMapContext value={map}>
          <ViewLngContext value={roughLng(scene.view.centre.lng)}>
            {scene.tilesWanted && <Tiles key={scene.tileRound} url={tileUrl} />}
            <Veil patches={scene.veil} />
            {scene.circles.map((area) => (
              <AreaCircle key={area.id} area={area} />
            ))}
            {scene.cell && <CellOutline cell={scene.cell} />}
            {halo && <Halo lat={halo.lat} lng={halo.lng} accuracyM={halo.accuracyM} />}
            <MapMarkers Anchor={LeafletAnchor} map={props} scene={scene} />
          </ViewLngContext>
        </LeafletMapContext>
      )}
    </View>
  );
});
