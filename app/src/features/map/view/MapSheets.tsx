import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/ui/Sheet';
import { AreaDetail } from '../../areas/view/AreaDetail';
import { AreaList, NearbyList } from '../../areas/view/AreaList';
import { ContactSheet } from '../../contacts/view/ContactSheet';
import { ReportSheet } from '../../report/view/ReportSheet';
import type { MapControlsModel } from '../viewModel/useWarningMap';

const TITLES = { nearby: 'area.nearbyTitle', here: 'area.hereTitle', detail: 'area.title' } as const;

export function MapSheets({ sheet, sheets, squares }: MapControlsModel): ReactElement | null {
  const { t } = useTranslation();
  if (!sheet) return null;
  if (sheet.kind === 'report') return <ReportSheet squares={squares} onClose={sheets.closeReport} />;
  if (sheet.kind === 'contact') return <ContactSheet pairingId={sheet.pairingId} onClose={sheets.close} />;
  return (
    <Sheet title={t(TITLES[sheet.kind])} onClose={sheets.close}>
      {sheet.kind === 'nearby' && <NearbyList view={sheet.view} onOpen={sheets.openArea} />}
      {sheet.kind === 'here' && <AreaList cellIds={sheet.cellIds} onOpen={sheets.openArea} />}
      {sheet.kind === 'detail' && <AreaDetail areaId={sheet.areaId} />}
    </Sheet>
  );
}
