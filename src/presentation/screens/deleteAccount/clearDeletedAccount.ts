import type { Services } from '../../context/ServicesContext';
import { i18n } from '../../i18n/i18n';
import { clearPrivateData } from '../../store/clearPrivateData';
import { showToast } from '../../store/toastStore';

/** Idempotent: on the deleting device, both the form and DeletedAccountCleanup call it. */
export const clearDeletedAccount = async (
  services: Services,
): Promise<void> => {
  await services.repositories.auth.signOut();
  await clearPrivateData(services);
  showToast(i18n.t('profile:deleteAccount.done'));
};
