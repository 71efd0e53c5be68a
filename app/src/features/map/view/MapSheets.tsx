import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/ui/Sheet';
import { AreaDetail } from '../../areas/view/AreaDetail';
import { AreaList, EventList, NearbyList } from '../../areas/view/AreaList';
import { Legend } from '../../areas/view/Legend';
import { ContactSheet } from '../../contacts/view/ContactSheet';
import { ReportSheet } from '../../report/view/ReportSheet';
import type { MapControlsModel } from '../viewModel/useWarningMap';

const TITLES = {
  walker: 'area.nearbyTitle',
  view: 'area.inViewTitle',
  underFinger: 'area.hereTitle',
  event: 'area.eventTitle',
  detail: 'area.title',
  legend: 'legend.title',
} as const;

export function MapSheets({ sheet, sheets, squares }: MapControlsModel): ReactElement | null {
  const { t } = useTranslation();
  if (!sheet) return null;
  if (sheet.kind === 'report') return <ReportSheet squares={squares} onClose={sheets.closeReport} />;
  if (sheet.kind === 'contact') return <ContactSheet pairingId={sheet.pairingId} onClose={sheets.close} />;
  const open = { openArea: sheets.openArea, openEvent: sheets.openEvent };
  return (
    <Sheet title={t(TITLES[sheet.kind === 'nearby' ? sheet.first : sheet.kind])} onClose={sheets.close}>
      {sheet.kind === 'nearby' && <NearbyList {...open} view={sheet.view} first={sheet.first} />}
      {sheet.kind === 'underFinger' && <AreaList {...open} cellIds={sheet.cellIds} />}
      {sheet.kind === 'event' && <EventList {...open} cellIds={sheet.cellIds} />}
      {sheet.kind === 'detail' && <AreaDetail cellId={sheet.cellId} />}
      {sheet.kind === 'legend' && <Legend />}
    </Sheet>
  );
}
