import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WarningMap } from '../../../components/map/WarningMap';
import { TOP_BAR_HEIGHT } from '../../../theme/theme';
import { MapCover } from '../../streets/view/MapCover';
import { useMapScreenStyles } from '../styles/warningMapScreen.styles';
import { useSharersOutOfSight } from '../viewModel/useSharersOutOfSight';
import { useWarningMap } from '../viewModel/useWarningMap';
import { MapControls } from './MapControls';

const USUAL_BOTTOM_HEIGHT = 200;

/** A height that layout reports. A browser lays out a covered screen at no size, which does not count. */
function useMeasuredHeight(guess: number): [number, (height: number) => void] {
  const [height, setHeight] = useState(guess);
  const onMeasured = useCallback((next: number) => {
    if (next > 0) setHeight(Math.round(next));
  }, []);
  return [height, onMeasured];
}

export function WarningMapScreen(): ReactElement {
  const styles = useMapScreenStyles();
  const { map, view, controls, controlsKey } = useWarningMap();
  const [top, onTopHeight] = useMeasuredHeight(TOP_BAR_HEIGHT);
  const [bottom, onBottomHeight] = useMeasuredHeight(USUAL_BOTTOM_HEIGHT);
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
  const sharersOutOfSight = useSharersOutOfSight(map.contacts, view, insets);
  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <WarningMap {...map} insets={insets} />
      </View>
      <MapControls
        key={controlsKey}
        model={controls}
        sharersOutOfSight={sharersOutOfSight}
        onTopHeight={onTopHeight}
        onBottomHeight={onBottomHeight}
      />
      <MapCover />
    </View>
  );
}
