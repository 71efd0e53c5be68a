import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/useRuntime';

/** Everyone whose licence asks to be named on the map. */
export function useMapCredit(): string {
  const { t } = useTranslation();
  const { tileCredit } = useRuntime().config;
  return tileCredit ? `${tileCredit} ${t('map.credit')}` : t('map.credit');
}
