import type { ReactNode } from 'react';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ItemCard } from '../../items/ItemCard';
import { useItems } from '../../state/useLocalState';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Personal" />
      <ScrollBody>
        {useItems()
          .filter((item) => item.status !== 'resolved')
          .map((item) => (
            <ItemCard key={item.id} item={item} />
          ))}
      </ScrollBody>
    </Screen>
  );
}
