import { t } from '../../../locales/i18n';

/** "0.1 MB" at the least, "6.6 MB", or from ten on "30 MB". */
export function describeBytes(bytes: number): string {
  const megabytes = bytes / 1e6;
  const value = megabytes < 10 ? Math.ceil(10 * megabytes) / 10 : Math.round(megabytes);
  return t('streets.megabytes', { value });
}
