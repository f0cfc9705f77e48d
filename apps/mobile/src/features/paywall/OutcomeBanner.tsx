import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import type { CheckoutOutcome } from './checkout';

const STYLES = {
  notice: { icon: Info, tint: 'neutral' },
  delay: { icon: Clock, tint: 'warning' },
  failure: { icon: CircleAlert, tint: 'danger' },
} as const;

type ExplainedStatus = Exclude<CheckoutOutcome['status'], 'active' | 'refused'>;

const EXPLANATIONS: Record<ExplainedStatus, [keyof typeof STYLES, MessageDescriptor]> = {
  cancelled: ['notice', msg`Purchase cancelled. You weren’t charged.`],
  nothing_to_restore: ['notice', msg`This store account has no active purchase to restore.`],
  pending: [
    'delay',
    msg`Your payment is waiting for approval. Pro unlocks as soon as it goes through.`,
  ],
  unconfirmed: [
    'delay',
    msg`We can’t confirm your purchase yet. We’ll keep trying, so there’s no need to pay again.`,
  ],
  inactive: ['failure', msg`That purchase has ended. Choose a plan to get Pro again.`],
  invalid: [
    'failure',
    msg`The store didn’t recognise this purchase. If you were charged, tap Restore.`,
  ],
  other_account: [
    'failure',
    msg`This purchase belongs to another IOU account. Sign in to that account to use it.`,
  ],
  store_unavailable: ['failure', msg`The store didn’t respond. Please try again.`],
};

export function OutcomeBanner({ outcome }: { outcome: CheckoutOutcome }): ReactNode {
  const { t } = useLingui();
  if (outcome.status === 'active') return null;
  if (outcome.status === 'refused') return <Banner {...STYLES.failure} message={outcome.message} />;
  const [style, message] = EXPLANATIONS[outcome.status];
  return <Banner {...STYLES[style]} message={t(message)} />;
}
