import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ConfirmationHost } from './presentation/components/common/ConfirmationHost';
import { ErrorBoundary } from './presentation/components/common/ErrorBoundary';
import { ToastHost } from './presentation/components/common/ToastHost';
import {
  type Services,
  ServicesContext,
} from './presentation/context/ServicesContext';
import { RootNavigator } from './presentation/navigation/RootNavigator';
import { DeletedAccountCleanup } from './presentation/screens/deleteAccount/DeletedAccountCleanup';
import { BackgroundTasks } from './presentation/startup/BackgroundTasks';
import { useStartup } from './presentation/startup/useStartup';
import { queryClient } from './presentation/store/queryCache';
import { ThemedRoot } from './presentation/theme/ThemedRoot';

interface Props {
  services: Services;
}

export const App = ({ services }: Props): ReactNode => {
  const { isLoaded, hasUnreadableRecord } = useStartup(services);
  return (
    <ThemedRoot>
      <ErrorBoundary crashReporter={services.crashReporter}>
        {isLoaded && (
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <RootNavigator />
              <BackgroundTasks hasUnreadableRecord={hasUnreadableRecord} />
              <DeletedAccountCleanup />
              <ToastHost />
              <ConfirmationHost />
            </QueryClientProvider>
          </ServicesContext>
        )}
      </ErrorBoundary>
    </ThemedRoot>
  );
};
