import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import type { CrashReporter } from '../../services/crashReporter';
import { RecoveryView } from './RecoveryView';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export function CrashBoundary({ crashReporter, children }: CrashBoundaryProps) {
  return (
    <ErrorBoundary
      FallbackComponent={CrashRecovery}
      onError={error => crashReporter.reportRenderError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashRecovery({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <RecoveryView
      icon="car-tire-alert"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      actionLabel={t('common.crash.action')}
      onAction={resetErrorBoundary}
    />
  );
}
