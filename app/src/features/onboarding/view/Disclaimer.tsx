import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/Row';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row lead="emergency" title={t('disclaimer.emergencyTitle')} detail={t('disclaimer.emergency')} />
      <Row lead="campaign" title={t('disclaimer.hintsTitle')} detail={t('disclaimer.hints')} />
    </>
  );
}
