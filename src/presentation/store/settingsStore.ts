import { z } from 'zod';

import { LANGUAGES } from '../../domain/models/language';
import { i18n } from '../i18n/i18n';
import { createPersistedStore } from './persistedStore';

const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  isWelcomeDismissed: z.boolean(),
});

export const useSettingsStore = createPersistedStore<
  z.infer<typeof settingsSchema>
>({
  key: 'tumas.settings',
  version: 1,
  schema: settingsSchema,
  initialState: { language: 'sk', isWelcomeDismissed: false },
  isPrivate: false,
});

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
});
