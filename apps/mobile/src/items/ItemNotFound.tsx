import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { goBack } from '../components/goBack';

export function ItemNotFound(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={SearchX}
      tint="neutral"
      title={t`This item isn’t here`}
      message={t`It was deleted, or it belongs to another account.`}
    >
      <Button label={t`Go back`} variant="surface" onPress={goBack} />
    </EmptyState>
  );
}
