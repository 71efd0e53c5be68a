import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { scaleFor } from './geometry/scale';
import { metresPerPoint, type Viewport } from './geometry/viewport';
import type { WarningMapProps } from './mapProps';
import { MAX_FONT_SCALE, SCALE_BOX } from './markers/markers.styles';
import { useMapStyles } from './warningMap.styles';

const MAX_BAR_POINTS = SCALE_BOX.width - 14;

interface Props {
  readonly map: WarningMapProps;
  readonly view: Viewport | null;
}

/** What lies over every library's map: the scale. */
export function OverMap({ map, view }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useMapStyles();
  if (!view) return null;
  const metres = metresPerPoint(view.centre.lat, view.zoom);
  const { count, unit, points } = scaleFor(metres, MAX_BAR_POINTS, map.usesFeet ?? false);
  return (
    <View testID="map-scale" aria-hidden style={[styles.scale, { top: map.insets.top + SCALE_BOX.top }]}>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.scaleText}>
        {t(`streets.scale.${unit}`, { length: count })}
      </Text>
      <View testID="scale-bar" style={[styles.scaleBar, { width: points }]} />
    </View>
  );
}
