import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/theme';

export function Spinner({ size = 'large' }: { readonly size?: 'small' | 'large' }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={useTheme().accent} />;
}
