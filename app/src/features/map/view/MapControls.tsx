import { useIsFocused } from '@react-navigation/native';
import { memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BannerHeight } from '../../../components/ui/bannerHeight';
import { Notices } from '../../../components/ui/Notices';
import { RoundButton } from '../../../components/ui/RoundButton';
import { MAX_SCALE_BESIDE_MAP, TextScaleLimit } from '../../../components/ui/Text';
import { TOP_BAR_HEIGHT } from '../../../theme/theme';
import { useIsCramped, useIsShort } from '../../../theme/useIsCramped';
import { StatusCard } from '../../areas/view/StatusCard';
import { PermissionDialog } from '../../permissions/view/PermissionDialog';
import { ReportButton } from '../../report/view/ReportButton';
import { AppToast } from '../../shell/view/AppToast';
import { useOwnToastPlace } from '../../shell/view/toastPlace';
import { TopBar } from '../../shell/view/TopBar';
import { useMapScreenStyles } from '../styles/warningMapScreen.styles';
import { useAlertsState, type AlertsState } from '../viewModel/useAlertsState';
import { useMapNotices } from '../viewModel/useMapNotices';
import { isList } from '../viewModel/useMapSheet';
import type { SharerOutOfSight } from '../viewModel/useSharersOutOfSight';
import type { MapControlsModel } from '../viewModel/useWarningMap';
import { AlertsButton, AlertsOffer } from './AlertsControls';
import { MapCredit } from './MapCredit';
import { MapSheets } from './MapSheets';
import { SharerButtons } from './SharerButtons';

interface PartProps {
  readonly model: MapControlsModel;
  readonly alerts: AlertsState;
}

/** The offer of alerts is hidden while a notice shows. Notices about streets do not count: they may never go. */
function MapNotices({ model, alerts }: PartProps): ReactElement {
  const styles = useMapScreenStyles();
  const notices = useMapNotices(model.conditions);
  const hasOnlyStreetNotices = notices.every(
    (notice) => !notice || model.conditions.streetNotices.includes(notice),
  );
  return (
    <>
      {alerts.shouldOffer && hasOnlyStreetNotices && !model.sheet && (
        <View style={styles.offerPlace}>
          <AlertsOffer {...alerts} />
        </View>
      )}
      {notices.some(Boolean) && (
        <ScrollView tabIndex={0} style={styles.notices} contentContainerStyle={styles.noticeList}>
          <Notices notices={notices} />
        </ScrollView>
      )}
    </>
  );
}

function MainControls({ model, alerts }: PartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useMapScreenStyles();
  const { bottom } = useSafeAreaInsets();
  const { hasWalker } = model;
  // They give way to a sheet, but stay mounted so that the focus can return to them.
  const isHidden = model.sheet !== null;
  return (
    <View style={[styles.main, { paddingBottom: bottom + 4 }, isHidden && styles.hidden]}>
      <View style={styles.buttons}>
        <View style={styles.side}>
          <AlertsButton {...alerts} />
        </View>
        <ReportButton disabled={!model.canReport} onPress={model.openReport} />
        <View style={[styles.side, styles.rightSide]}>
          <RoundButton
            icon="info-outline"
            label={t('legend.title')}
            onPress={() => model.sheets.open({ kind: 'legend' })}
          />
          {hasWalker && (
            <RoundButton
              icon={model.following ? 'my-location' : 'location-searching'}
              label={t('map.recentre')}
              onPress={model.recentre}
            />
          )}
        </View>
      </View>
      <StatusCard chosenView={model.chosenView} onPress={model.openNearby} />
      <MapCredit />
    </View>
  );
}

interface Props {
  readonly model: MapControlsModel;
  readonly sharersOutOfSight: readonly SharerOutOfSight[];
  /** How much of the map each end covers. */
  readonly onTopHeight: (height: number) => void;
  readonly onBottomHeight: (height: number) => void;
}

/** One column over the map, so that nothing in it can cover anything else, or the gap that shows the walker. */
export const MapControls = memo(function MapControls(props: Props): ReactElement {
  const { model, sharersOutOfSight, onTopHeight, onBottomHeight } = props;
  const styles = useMapScreenStyles();
  const { top } = useSafeAreaInsets();
  const alerts = useAlertsState();
  const bannerHeight = use(BannerHeight);
  const isFocused = useIsFocused();
  useOwnToastPlace(isFocused);
  const isShort = useIsShort();
  const { sheet } = model;
  const isCramped = useIsCramped();
  // A report's four buttons must all be in sight, and under large text a list needs the whole screen.
  const mayCoverMap = sheet?.kind === 'report' || (isCramped && isList(sheet));
  const besideMap = isShort ? styles.tallSheet : styles.halfSheet;
  return (
    <View style={styles.controls}>
      <View
        style={[
          styles.top,
          mayCoverMap && styles.unshrinkable,
          { paddingTop: top, minHeight: top + TOP_BAR_HEIGHT + bannerHeight },
        ]}
        onLayout={({ nativeEvent }) => onTopHeight(nativeEvent.layout.height)}
      >
        <TopBar />
        <View style={[styles.underBanner, { height: bannerHeight }]} />
        {!mayCoverMap && (
          <TextScaleLimit value={MAX_SCALE_BESIDE_MAP}>
            <MapNotices model={model} alerts={alerts} />
          </TextScaleLimit>
        )}
      </View>
      <View style={styles.gap}>
        <View style={[styles.gapContent, !mayCoverMap && styles.walkerRoom]}>
          {!mayCoverMap && (
            <SharerButtons
              sharers={sharersOutOfSight}
              onPress={(pairingId) => model.sheets.open({ kind: 'contact', pairingId })}
            />
          )}
          <TextScaleLimit value={MAX_SCALE_BESIDE_MAP}>{isFocused && <AppToast />}</TextScaleLimit>
        </View>
      </View>
      <View
        style={[styles.bottom, sheet && [styles.shrinkable, !mayCoverMap && besideMap]]}
        onLayout={({ nativeEvent }) => onBottomHeight(nativeEvent.layout.height)}
      >
        <MainControls model={model} alerts={alerts} />
        {sheet && <MapCredit style={styles.creditOverSheet} />}
        <MapSheets {...model} />
      </View>
      <PermissionDialog flow={alerts.flow} />
    </View>
  );
});
