import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/DialogProvider';
import { useServices } from '../../platform/ServicesContext';

/** Opens calls, pages and other apps. If the device cannot, it shows the number or address. */
export function useLinks() {
  const { t } = useTranslation('errors');
  const { links } = useServices();
  const dialog = useDialog();

  function showLinkFailure(url: string): Promise<void> {
    return dialog.showMessage({ title: t('link.title'), message: t('link.message', { url }) });
  }

  return {
    callNumber(phoneNumber: string): void {
      links.openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).catch(() =>
        dialog.showMessage({
          title: t('call.title'),
          message: t('call.message', { phoneNumber }),
        }),
      );
    },
    openWebPage(url: string): void {
      links.openWebPage(url).catch(() => showLinkFailure(url));
    },
    /** For `sms:`, `mailto:` and links that another app may own. */
    openUrl(url: string): void {
      links.openUrl(url).catch(() => showLinkFailure(url));
    },
  };
}
