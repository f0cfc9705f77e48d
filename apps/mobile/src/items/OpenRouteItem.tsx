import { isOpen } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { goBack } from '../components/goBack';
import { RouteItem, type RouteItemProps } from './RouteItem';

/** Renders the route's item while it is open. Another device can resolve it at any time. */
export function OpenRouteItem({ frame: Frame, children }: RouteItemProps): ReactNode {
  const { t } = useLingui();
  const resolvedNotice = (
    <Frame>
      <EmptyState icon={CircleCheck} title={t`Resolved`}>
        <Button label={t`Go back`} variant="surface" onPress={goBack} />
      </EmptyState>
    </Frame>
  );
  return (
    <RouteItem frame={Frame}>
      {(item) => (isOpen(item) ? children(item) : resolvedNotice)}
    </RouteItem>
  );
}
