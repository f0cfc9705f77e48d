import {
  findPerson,
  getPersonKey,
  MAX_LENGTHS,
  cleanInputText,
  setPersonName,
  type Person,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod/v3';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { PickerSheet } from '../../components/PickerSheet';
import { RowGroup } from '../../components/RowGroup';
import { useNameForm } from '../../components/useNameForm';
import { useFormatter } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { useChunkedCommit } from '../../state/useChunkedCommit';
import { useItems } from '../../state/useLocalState';
import { buildPersonParams } from './useRoutePerson';

interface RenameSheetProps {
  person: Person;
  onDismiss: () => void;
}

export function RenameSheet({ person, onDismiss }: RenameSheetProps): ReactNode {
  const { t } = useLingui();
  const { isolateText } = useFormatter();
  const { dialogs } = useServices();
  const items = useItems();
  const commitInChunks = useChunkedCommit();
  const nameSchema = z
    .string()
    .transform(cleanInputText)
    .refine((name) => getPersonKey(name) !== '', t`Enter a name.`);
  const { inputProps, isSubmitting, submitName } = useNameForm(
    person.name,
    nameSchema,
    renamePerson,
  );

  function confirmMerge(otherPerson: Person): Promise<boolean> {
    const oldName = isolateText(person.name);
    const newName = isolateText(otherPerson.name);
    return dialogs.requestConfirmation({
      title: t`Merge with ${newName}?`,
      message: t`Everything under ${oldName} moves to ${newName}, and they become one person.`,
      confirmLabel: t`Merge`,
      cancelLabel: t`Cancel`,
    });
  }

  async function renamePerson(name: string): Promise<void> {
    const otherPerson = getPersonKey(name) === person.key ? null : findPerson(items, name);
    if (otherPerson && !(await confirmMerge(otherPerson))) return;

    const personName = otherPerson?.name ?? name;
    const personItems = [...person.openItems, ...person.resolvedItems];
    const savedCount = await commitInChunks(
      personItems,
      (chunk, context) => setPersonName(chunk, personName, context),
      { confirmation: otherPerson ? t`Merged` : t`Renamed` },
    );
    if (savedCount < personItems.length) return;
    onDismiss();
    router.setParams(buildPersonParams(personName));
  }

  return (
    <PickerSheet title={t`Rename`} onDismiss={onDismiss}>
      <RowGroup>
        <FieldRow
          {...inputProps}
          hint={t`Use someone else’s name to merge the two.`}
          maxLength={MAX_LENGTHS.personName}
          autoCorrect={false}
        />
      </RowGroup>
      <Button label={t`Save`} isLoading={isSubmitting} onPress={submitName} />
    </PickerSheet>
  );
}
