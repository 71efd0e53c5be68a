import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/ui/Dialog';
import type { PermissionFlow } from '../viewModel/usePermissionFlow';

export function PermissionDialog({ flow }: { readonly flow: PermissionFlow }): ReactElement | null {
  const { t } = useTranslation();
  if (!flow.step || flow.step.stage === 'away') return null;
  const { kind, stage } = flow.step;
  const refused = stage === 'refused';
  return (
    <Dialog
      icon={kind === 'notifications' ? 'notifications-active' : 'my-location'}
      title={t(`permissions.${kind}.${refused ? 'refusedTitle' : 'title'}`)}
      message={t(`permissions.${kind}.${refused ? 'refused' : 'why'}`)}
      confirm={
        refused
          ? { label: t('common.openSettings'), onPress: flow.openSettings }
          : { label: t('common.continue'), onPress: flow.ask }
      }
      dismiss={{ label: t('common.notNow'), onPress: flow.cancel }}
    />
  );
}
