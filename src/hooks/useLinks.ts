import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import type { Coordinates } from '@/lib/geo';
import { formatPhone } from '@/lib/phone';
import { showToast } from '@/lib/toast';

interface Links {
  callPhone: (phone: string) => void;
  openDirections: (destination: Coordinates) => void;
}

/** Opens the phone's own apps, and says so when the device has none, as a tablet may. */
export function useLinks(): Links {
  const { t } = useTranslation();
  const { links } = useAdapters();

  return {
    callPhone(phone) {
      links.callPhone(phone).catch(() => {
        showToast({ type: 'error', title: t('links.noPhoneApp'), message: formatPhone(phone) });
      });
    },
    openDirections(destination) {
      links.openDirections(destination).catch(() => {
        showToast({ type: 'error', title: t('links.noMapsApp') });
      });
    },
  };
}
