import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Badges } from '../../../components/ui/Badge';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Spinner } from '../../../components/ui/Spinner';
import { describeWhere } from '../../../locales/describe';
import { formatAgo, formatCountdown } from '../../../locales/times';
import { useAreaDetail } from '../viewModel/useAreaDetail';
import { AreaDisc } from './AreaDisc';

export function AreaDetail({ areaId }: { readonly areaId: string }): ReactElement {
  const { t } = useTranslation();
  const { row, now } = useAreaDetail(areaId);
  if (row === 'loading') return <Spinner />;
  if (row === 'ended') return <Notice icon="history" text={t('area.ended')} />;
  const { area, approach } = row;
  return (
    <>
      <Row
        lead={<AreaDisc area={area} size={60} />}
        title={t(`categories.${area.category}.full`)}
        detail={t('area.level', { level: area.level, advice: t(`levels.${area.level}`) })}
      />
      <Badges>
        {approach && <Badge icon="near-me" text={describeWhere(approach)} />}
        <Badge icon="update" text={t('area.updated', { ago: formatAgo(area.updatedAt, now) })} />
        <Badge icon="timer" text={t('area.expires', { countdown: formatCountdown(area.expiresAt - now) })} />
      </Badges>
      <Notice icon="info" text={t('disclaimer.hints')} />
    </>
  );
}
