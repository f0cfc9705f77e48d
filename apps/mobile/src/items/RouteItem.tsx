import type { Item } from '@iou/core';
import type { ComponentType, ReactNode } from 'react';
import { ItemNotFound } from './ItemNotFound';
import { useRouteItem } from './useRouteItem';

export interface RouteItemProps {
  /** The sheet in which the not-found state is shown. */
  frame: ComponentType<{ children: ReactNode }>;
  children: (item: Item) => ReactNode;
}

/** Renders the route's item, which another device can delete at any time. */
export function RouteItem({ frame: Frame, children }: RouteItemProps): ReactNode {
  const item = useRouteItem();
  if (item) return children(item);
  return (
    <Frame>
      <ItemNotFound />
    </Frame>
  );
}
