import type { CellId } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Badges } from '../../../components/ui/Badge';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Spinner } from '../../../components/ui/Spinner';
import { Text } from '../../../components/ui/Text';
import { describeFreshness } from '../../../locales/describe';
import { formatCountdown } from '../../../locales/times';
import { useIsCramped } from '../../../theme/useIsCramped';
import { useAreaDetail } from '../viewModel/useAreaDetail';
import { AreaDisc } from './AreaDisc';
import { WayOutStrip } from './WayOutStrip';

export function AreaDetail({ cellId }: { readonly cellId: CellId | null }): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const detail = useAreaDetail(cellId);
  if (detail === 'loading') return <Spinner />;
  if (detail === 'ended') return <Notice icon="history" text={t('area.ended')} />;
  const { area, where, wayOut, now } = detail;
  const others = (area.otherCategories ?? []).map((category) => t(`categories.${category}.short`));
  return (
    <>
      <Row
        lead={<AreaDisc category={area.category} level={area.level} size={isCramped ? 40 : 56} />}
        title={t(`categories.${area.category}.full`)}
        detail={t('area.level', { level: area.level, advice: t(`levels.${area.level}`) })}
      />
      {others.length > 0 && (
        <Text variant="label">{t('area.alsoReported', { categories: others.join(', ') })}</Text>
      )}
      {wayOut && <WayOutStrip wayOut={wayOut} />}
      <Badges>
        {where !== null && <Badge icon="near-me" text={where} />}
        <Badge icon="campaign" text={describeFreshness(area, now)} />
        <Badge icon="timer" text={t('area.expires', { countdown: formatCountdown(area.expiresAt - now) })} />
      </Badges>
      <Text variant="detail">{t('disclaimer.hints')}</Text>
    </>
  );
}
