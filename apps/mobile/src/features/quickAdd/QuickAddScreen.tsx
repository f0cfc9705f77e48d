import { MAX_LENGTHS, truncateText } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { TextInput } from '../../components/TextInput';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { usePendingPress } from '../../components/usePendingPress';
import { DictationButton } from '../../dictation/DictationButton';
import { ClassificationChips } from '../../items/form/ClassificationChips';
import { MainFields } from '../../items/form/MainFields';
import { useItemForm } from '../../items/form/useItemForm';
import { useKnownPersonNames } from '../../items/form/useKnownPersonNames';
import { useNewItemId, useSaveNewItem } from '../../items/form/useNewItem';
import { useToday } from '../../state/useLocalState';
import { SPACING } from '../../theme/metrics';
import { DuplicateWarning } from './DuplicateWarning';
import { ReminderHint } from './ReminderHint';
import { useParsedValues } from './useParsedValues';

function readParameter(value: string | string[] | undefined, maxLength: number): string {
  return typeof value === 'string' ? truncateText(value, maxLength) : '';
}

function QuickAddForm({
  initialText,
  defaultPersonName,
}: {
  initialText: string;
  defaultPersonName: string;
}): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const [text, setText] = useState(initialText);
  const knownPersonNames = useKnownPersonNames();
  const parsedValues = useParsedValues(text, knownPersonNames);
  const form = useItemForm({
    ...parsedValues,
    personName: defaultPersonName || parsedValues.personName,
  });
  const isEmpty = text.trim() === '' && !form.hasEdits;
  const disableDiscardGuard = useDiscardGuard(text !== initialText || form.hasEdits);
  const { isPending, handlePress: saveItem } = usePendingPress(
    useSaveNewItem(useNewItemId(), form, disableDiscardGuard),
  );

  function openFullForm(): void {
    disableDiscardGuard();
    router.replace({ pathname: '/items/new', params: { values: JSON.stringify(form.values) } });
  }

  const sentenceInput = (
    <TextInput
      aria-label={t`What are you waiting on?`}
      placeholder={t`Sam owes me 50 Friday`}
      variant="prompt"
      value={text}
      maxLength={MAX_LENGTHS.quickAddText}
      autoFocus
      multiline
      returnKeyType="done"
      submitBehavior="submit"
      onChangeText={setText}
      onSubmitEditing={saveItem}
      style={styles.sentence}
    />
  );
  const footer = (
    <View style={styles.buttons}>
      <DictationButton onText={setText} />
      <IconButton
        icon={ScanText}
        label={t`Add from a chat or screenshot`}
        onPress={() => router.replace('/share-import')}
      />

      <Button label={t`More`} variant="surface" onPress={openFullForm} />
      <Button label={t`Save`} isLoading={isPending} onPress={saveItem} style={styles.saveButton} />
    </View>
  );
  return (
    <Sheet title={sentenceInput}>
      <ScrollBody footer={footer}>
        <ClassificationChips form={form} />
        <MainFields
          form={form}
          knownPersonNames={knownPersonNames}
          hasStartDate={form.values.startedAt !== today || parsedValues.startedAt !== today}
        />
        {!isEmpty && <DuplicateWarning draft={form.draft} />}
        <ReminderHint draft={form.draft} />
      </ScrollBody>
    </Sheet>
  );
}

/** The route's parameters only prefill; nothing is saved without a press. */
export function QuickAddScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const initialText = readParameter(parameters.text, MAX_LENGTHS.quickAddText);
  const defaultPersonName = readParameter(parameters.personName, MAX_LENGTHS.personName);
  return (
    <QuickAddForm
      key={initialText}
      initialText={initialText}
      defaultPersonName={defaultPersonName}
    />
  );
}

const styles = StyleSheet.create({
  sentence: { minHeight: 60, maxHeight: 150, paddingHorizontal: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  saveButton: { flexGrow: 1 },
});
