// Catches a render error, reports it to Telemetry and offers a way back.
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface Props {
  screenName: string;
  /** Called before `children` is rendered again. */
  onReset?: () => void;
  children: ReactNode;
}

export function CrashBoundary({ screenName, onReset, children }: Props): ReactNode {
  const { telemetry } = useServices();
  const { t } = useTranslator();

  function reportCrash(error: unknown): void {
    telemetry?.recordCrash({
      screenName,
      errorName: error instanceof Error ? error.name : typeof error,
    });
  }

  return (
    <ErrorBoundary
      onError={reportCrash}
      onReset={onReset}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen title={t('common.appName')} testID="crash-screen">
          <EmptyState
            icon="construct-outline"
            title={t('common.crash.title')}
            message={t('common.crash.body')}
            action={{ label: t('common.crash.action'), onPress: resetErrorBoundary }}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
