import { findDuplicateItem, type ItemDraft } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useFormatter } from '../../i18n/language';
import { useItems, useToday } from '../../state/useLocalState';

export function DuplicateWarning({ draft }: { draft: ItemDraft }): ReactNode {
  const { t } = useLingui();
  const { formatDate, isolateText } = useFormatter();
  const today = useToday();
  // The items as of opening, so that the saved item is not reported as its own duplicate.
  const [items] = useState(useItems());
  const deferredDraft = useDeferredValue(draft);
  const duplicate = useMemo(() => findDuplicateItem(deferredDraft, items), [deferredDraft, items]);
  if (!duplicate) return null;

  const title = isolateText(duplicate.title);
  const date = formatDate(duplicate.startedAt, today);
  return <Banner icon={Copy} message={t`You may already have this: “${title}”, since ${date}.`} />;
}
