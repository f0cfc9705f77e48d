import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { TabHeader } from '../../components/Header';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { AccountRows } from './AccountRows';
import { DataRows } from './DataRows';
import { LegalRows } from './LegalRows';
import { PreferenceRows } from './PreferenceRows';
import { ProfileRow } from './ProfileRow';
import { ReminderRows } from './ReminderRows';
import { SubscriptionRow } from './SubscriptionRow';
import { ToolRows } from './ToolRows';

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <TabHeader title={t`Settings`} />
      <ScrollBody>
        <RowGroup>
          <ProfileRow />
          <SubscriptionRow />
        </RowGroup>
        <ToolRows />
        <SectionTitle>{t`Reminders`}</SectionTitle>
        <ReminderRows />
        <SectionTitle>{t`Preferences`}</SectionTitle>
        <PreferenceRows />
        <SectionTitle>{t`Your data`}</SectionTitle>
        <DataRows />
        <LegalRows />
        <AccountRows />
      </ScrollBody>
    </Screen>
  );
}
