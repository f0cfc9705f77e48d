import { removeDuplicateItems, type ImportedItem, type RowError } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { ListFooter } from '../../components/ListFooter';
import { useItems } from '../../state/useLocalState';
import { PreviewHeader, type PreviewControls } from './PreviewHeader';
import { ImportedItemRow, RowErrorRow } from './PreviewRows';

type PreviewEntry = { key: string; item: ImportedItem } | { key: string; error: RowError };

interface ImportPreviewProps extends PreviewControls {
  onImport: (items: ImportedItem[]) => Promise<void>;
}

export function ImportPreview({ onImport, ...controls }: ImportPreviewProps): ReactNode {
  const { t } = useLingui();
  const { result, choices } = controls.file;
  const storedItems = useItems();
  const newItems = useMemo(
    () => removeDuplicateItems(result.items, storedItems),
    [result, storedItems],
  );

  const sections = useMemo((): ListSection<PreviewEntry>[] => {
    const errorEntries = result.errors
      .filter((error) => error.rowNumber !== null)
      .map((error) => ({ key: `error ${error.rowNumber}`, error }));
    const itemEntries = newItems.map((item, index) => ({ key: `item ${index}`, item }));
    return [
      { title: t`Rows that can’t be read`, values: errorEntries },
      {
        title: t({ message: 'Open', context: 'unresolved items' }),
        values: itemEntries.filter(({ item }) => item.status !== 'resolved'),
      },
      {
        title: t`Already resolved`,
        values: itemEntries.filter(({ item }) => item.status === 'resolved'),
      },
    ];
  }, [result, newItems, t]);

  const itemCount = newItems.length;
  const hasAmbiguousDate =
    result.source?.type === 'spreadsheet' && result.source.ambiguousDate !== null;
  const needsDateOrder = hasAmbiguousDate && choices.dateOrder === undefined;

  function getButtonLabel(): string {
    if (needsDateOrder) return t`Choose the date above`;
    if (itemCount === 0) return t`Nothing to import`;
    return t({ message: plural(itemCount, { one: 'Import # item', other: 'Import # items' }) });
  }

  return (
    <>
      <GroupedList
        sections={sections}
        getKey={(entry) => entry.key}
        renderRow={(entry) =>
          'item' in entry ? (
            <ImportedItemRow item={entry.item} />
          ) : (
            <RowErrorRow error={entry.error} />
          )
        }
        ListHeaderComponent={
          <PreviewHeader {...controls} duplicateCount={result.items.length - itemCount} />
        }
      />
      <ListFooter>
        <Button
          label={getButtonLabel()}
          isDisabled={needsDateOrder || itemCount === 0}
          onPress={() => onImport(newItems)}
        />
      </ListFooter>
    </>
  );
}
