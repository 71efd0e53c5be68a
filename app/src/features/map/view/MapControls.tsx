import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notices } from '../../../components/ui/Notices';
import { RoundButton } from '../../../components/ui/RoundButton';
import { StatusCard } from '../../areas/view/StatusCard';
import { PermissionDialog } from '../../permissions/view/PermissionDialog';
import { usePermissionFlow } from '../../permissions/viewModel/usePermissionFlow';
import { ReportButton } from '../../report/view/ReportButton';
import { TopBar } from '../../shell/view/TopBar';
import { useMapScreenStyles } from '../styles/warningMapScreen.styles';
import { useMapNotices } from '../viewModel/useMapNotices';
import type { WarningMapModel } from '../viewModel/useWarningMap';
import { MapCredit } from './MapCredit';

export function MapControls({ model }: { readonly model: WarningMapModel }): ReactElement {
  const { t } = useTranslation();
  const styles = useMapScreenStyles();
  const { top, bottom } = useSafeAreaInsets();
  const flow = usePermissionFlow();
  const notices = useMapNotices(model.conditions, () => flow.set('alertsOn', true));
  // They give way to the outlined square, but stay mounted so that the focus can return to them.
  const isHidden = model.sheet?.kind === 'report';
  return (
    <View
      aria-hidden={isHidden}
      style={[
        styles.controls,
        isHidden && styles.hidden,
        { paddingTop: top + 10, paddingBottom: bottom + 4 },
      ]}
    >
      <TopBar />
      {notices.some(Boolean) && (
        <ScrollView tabIndex={0} style={styles.notices} contentContainerStyle={styles.noticeList}>
          <Notices notices={notices} />
        </ScrollView>
      )}
      <View style={styles.bottom}>
        <View style={styles.buttons}>
          <ReportButton disabled={!model.canReport} onPress={model.openReport} />
          {model.map.walker && (
            <View style={styles.recentre}>
              <RoundButton
                icon={model.following ? 'my-location' : 'location-searching'}
                label={t('map.recentre')}
                onPress={model.recentre}
              />
            </View>
          )}
        </View>
        <StatusCard onPress={model.openNearby} />
        <MapCredit />
      </View>
      <PermissionDialog flow={flow} />
    </View>
  );
}
