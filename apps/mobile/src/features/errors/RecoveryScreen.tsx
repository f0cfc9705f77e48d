import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices } from '../../services/useServices';

/** Replaces the app after a render error. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  const { reportError } = useServices();
  useEffect(() => reportError(error), [error, reportError]);
  return (
    <Screen>
      <ScrollBody footer={<Button label={t`Try again`} onPress={retry} />}>
        <EmptyState
          icon={TriangleAlert}
          tint="warning"
          title={t`Something went wrong`}
          message={t`Everything you saved is safe.`}
        />
      </ScrollBody>
    </Screen>
  );
}
