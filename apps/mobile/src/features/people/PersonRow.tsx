import type { Person } from '@iou/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AmountRow } from '../../components/AmountRow';
import { Avatar } from '../../components/Avatar';
import { useLanguage } from '../../i18n/language';
import { useProfile, useToday } from '../../state/useLocalState';
import { describeActivity, describeBalances } from './personDescriptions';
import { buildPersonParams } from './useRoutePerson';

export function PersonRow({ person }: { person: Person }): ReactNode {
  const language = useLanguage();
  const today = useToday();
  const { defaultCurrency } = useProfile();
  return (
    <AmountRow
      leading={<Avatar name={person.name} />}
      label={person.name}
      description={describeActivity(person, today, language)}
      amount={describeBalances(person, defaultCurrency, language)}
      onPress={() =>
        router.navigate({ pathname: '/person', params: buildPersonParams(person.name) })
      }
    />
  );
}
