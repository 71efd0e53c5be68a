import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/ui/Dialog';
import { LinkRow, Row } from '../../../components/ui/Row';
import { useKeptStreets } from '../viewModel/useKeptStreets';

/** The row of Settings that shows the space that the streets take, and clears it. */
export function KeptStreetsRow(): ReactElement {
  const { t } = useTranslation();
  const { size, isAsking, askToClear, clear, cancel } = useKeptStreets();
  if (size === null) return <Row lead="map" title={t('streets.kept')} detail={t('streets.keptNone')} />;
  return (
    <>
      <LinkRow
        lead="map"
        title={t('streets.kept')}
        detail={t('streets.keptSize', { size })}
        onPress={askToClear}
      />
      {isAsking && (
        <Dialog
          icon="layers-clear"
          title={t('streets.clearTitle')}
          message={t('streets.clearWarning', { size })}
          confirm={{ label: t('streets.clear'), onPress: clear }}
          dismiss={{ label: t('common.cancel'), onPress: cancel }}
        />
      )}
    </>
  );
}
