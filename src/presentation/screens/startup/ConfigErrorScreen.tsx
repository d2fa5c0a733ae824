import type { ReactNode } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { i18n } from '../../i18n/i18n';
import { ThemedRoot } from '../../theme/ThemedRoot';

interface Props {
  invalidKeys: string[];
}

/** Replaces the whole app when .env is incomplete. */
export const ConfigErrorScreen = ({ invalidKeys }: Props): ReactNode => (
  <ThemedRoot>
    <Screen>
      <EmptyState
        icon="cog-outline"
        title={i18n.t('invalidConfig.title')}
        body={i18n.t('invalidConfig.body', { keys: invalidKeys.join(', ') })}
      />
    </Screen>
  </ThemedRoot>
);
