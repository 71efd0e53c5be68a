import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WarningMap } from '../../../components/map/WarningMap';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { AreaDetail } from '../../areas/view/AreaDetail';
import { AreaList, NearbyList } from '../../areas/view/AreaList';
import { ReportSheet } from '../../report/view/ReportSheet';
import { useMapScreenStyles } from '../styles/warningMapScreen.styles';
import { useWarningMap } from '../viewModel/useWarningMap';
import { MapControls } from './MapControls';
import { MapCredit } from './MapCredit';

const TOP_BAR_HEIGHT = 70;
const CREDIT_HEIGHT = 20;
const BOTTOM_CONTROLS_HEIGHT = 150;
const SHEET_TITLES = { nearby: 'area.nearbyTitle', here: 'area.hereTitle', detail: 'area.title' } as const;

export function WarningMapScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useMapScreenStyles();
  const safe = useSafeAreaInsets();
  const model = useWarningMap();
  const { map, sheet, openArea, closeSheet } = model;
  const [reportHeight, setReportHeight] = useState(0);
  const isReporting = sheet?.kind === 'report';
  const top = safe.top + (isReporting ? CREDIT_HEIGHT : TOP_BAR_HEIGHT);
  const bottom = isReporting ? reportHeight : safe.bottom + BOTTOM_CONTROLS_HEIGHT;
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    <View style={styles.screen}>
      {map.onScreen && <StatusBar style="auto" />}
      <View style={StyleSheet.absoluteFill}>
        <WarningMap {...map} insets={insets} />
      </View>
      <MapControls key={model.controlsKey} model={model} />
      {isReporting && (
        <>
          <MapCredit style={[styles.creditOverSheet, { top: safe.top + 2 }]} />
          <ReportSheet
            hasCell={map.outlinedCellId !== null}
            onHeight={setReportHeight}
            onClose={closeSheet}
          />
        </>
      )}
      {sheet && sheet.kind !== 'report' && (
        <BottomSheet title={t(SHEET_TITLES[sheet.kind])} dimsBehind={false} onClose={closeSheet}>
          {sheet.kind === 'nearby' && <NearbyList cellIds={sheet.cellIds} onOpen={openArea} />}
          {sheet.kind === 'here' && <AreaList cellIds={sheet.cellIds} onOpen={openArea} />}
          {sheet.kind === 'detail' && <AreaDetail areaId={sheet.areaId} />}
        </BottomSheet>
      )}
    </View>
  );
}
