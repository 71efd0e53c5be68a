import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/ui/Dialog';
import { useOpenSettings } from '../viewModel/useOpenSettings';
import type { PermissionFlow } from '../viewModel/usePermissionFlow';

export function PermissionDialog({ flow }: { readonly flow: PermissionFlow }): ReactElement | null {
  const { t } = useTranslation();
  const settings = useOpenSettings();
  if (!flow.step) return null;
  const { kind, refused } = flow.step;
  const leaveForSettings = (): void => {
    flow.cancel();
    settings.onPress();
  };
  return (
    <Dialog
      icon={kind === 'notifications' ? 'notifications-active' : 'my-location'}
      title={t(`permissions.${kind}.${refused ? 'refusedTitle' : 'title'}`)}
      message={t(`permissions.${kind}.${refused ? 'refused' : 'why'}`)}
      confirm={
        refused
          ? { ...settings, onPress: leaveForSettings }
          : { label: t('common.continue'), onPress: flow.ask }
      }
      dismiss={{ label: t('common.notNow'), onPress: flow.cancel }}
    />
  );
}
