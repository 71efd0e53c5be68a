import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { AnchorProps } from '../markers/MapMarkers';
import { toCoordinate } from './region';

export function MapKitAnchor({ place, size, drop, zIndex, onPress, children }: AnchorProps): ReactElement {
  return (
    <Marker
      coordinate={toCoordinate(place)}
      centerOffset={{ x: 0, y: drop }}
      zIndex={zIndex}
      onPress={onPress}
    >
      <View collapsable={false} style={size}>
        {children}
      </View>
    </Marker>
  );
}
