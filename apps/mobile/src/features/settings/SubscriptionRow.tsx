import { isOpen, TIER_CAPABILITIES, type Product } from '@iou/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { useReminderContext } from '../../state/contexts';
import { useItems, useLocalState } from '../../state/useLocalState';

const PRODUCT_DESCRIPTIONS = {
  monthly: msg`Monthly plan`,
  yearly: msg`Yearly plan`,
  lifetime: msg`Yours for life`,
} satisfies Record<Product, unknown>;

export function SubscriptionRow(): ReactNode {
  const { t } = useLingui();
  const { tier } = useReminderContext();
  const entitlement = useLocalState((state) => state.dataset.entitlement);
  const freeSlotCount = TIER_CAPABILITIES.free.maxOpenItemCount - useItems().filter(isOpen).length;

  function describePlan(): string {
    if (entitlement && tier === 'pro') return t(PRODUCT_DESCRIPTIONS[entitlement.product]);
    if (entitlement) return t`Pro has ended. Everything you added is still here.`;
    if (freeSlotCount <= 0) return t`Your free plan is full`;
    return t({
      message: plural(freeSlotCount, {
        one: 'Free plan, room for # more item',
        other: 'Free plan, room for # more items',
      }),
    });
  }
  return (
    <Row
      label={tier === 'pro' ? t`IOU Pro` : t`Get IOU Pro`}
      description={describePlan()}
      leading={<IconBadge icon={Sparkles} tint="primary" size={44} />}
      onPress={() => router.navigate('/paywall')}
    />
  );
}
