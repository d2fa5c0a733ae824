import { i18n } from '../../i18n/i18n';
import { confirmAction } from '../../store/confirmationStore';

export const confirmDiscard = (
  dialogKey:
    'discardDraft' | 'discardChanges' | 'replaceDraft' | 'discardAiEdits',
): Promise<boolean> =>
  confirmAction({
    title: i18n.t(`posting:${dialogKey}.title`),
    body: i18n.t(`posting:${dialogKey}.body`),
    confirmLabel: i18n.t('actions.discard'),
    isDestructive: true,
  });
