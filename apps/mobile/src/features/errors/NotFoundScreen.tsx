import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <ScrollBody footer={<Button label={t`Go to Home`} onPress={() => router.replace('/')} />}>
        <EmptyState
          icon={SearchX}
          tint="neutral"
          title={t`This link leads nowhere`}
          message={t`It may be mistyped or out of date.`}
        />
      </ScrollBody>
    </Screen>
  );
}
