import { isClose, isInside } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/ui/Icon';
import { LinkRow } from '../../../components/ui/Row';
import { describeApproach } from '../../../locales/describe';
import { LEVEL_COLOURS } from '../../../theme/theme';
import { useIsCramped } from '../../../theme/useIsCramped';
import { useAreaStyles } from '../styles/areas.styles';
import { useSurroundings, type Doubt } from '../viewModel/useSurroundings';
import { AreaDisc } from './AreaDisc';

const DOUBT_ICONS: Record<Doubt, IconName> = {
  noLocation: 'location-off',
  weak: 'gps-not-fixed',
  locating: 'location-searching',
  offline: 'cloud-off',
  loading: 'hourglass-top',
};

/** Says whether the walker is clear of, near or inside an area, or why that is not known. */
export function StatusCard({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useAreaStyles();
  const { nearby, doubt } = useSurroundings();
  // The map's notices need the room more than the second line does.
  const isCramped = useIsCramped();
  const detail = (text: string): string | undefined => (isCramped ? undefined : text);
  const [first] = nearby;
  const card = { onPress, hint: t('status.openList'), style: styles.status };

  if (first) {
    const outline = {
      borderColor: LEVEL_COLOURS[first.area.level].fill,
      borderWidth: isInside(first) ? 4 : 2,
    };
    return (
      <LinkRow
        {...card}
        style={[styles.status, isClose(first) && outline]}
        lead={isCramped ? undefined : <AreaDisc area={first.area} />}
        title={describeApproach(first)}
        detail={detail(t('status.count', { count: nearby.length }))}
      />
    );
  }
  if (doubt)
    return (
      <LinkRow
        {...card}
        lead={DOUBT_ICONS[doubt]}
        title={t(`status.${doubt}`)}
        detail={detail(t(doubt === 'weak' ? 'status.weakDetail' : 'status.cannotTell'))}
      />
    );
  return (
    <LinkRow {...card} lead="radar" title={t('status.clear')} detail={detail(t('status.clearDetail'))} />
  );
}
