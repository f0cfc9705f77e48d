import { MAX_LENGTHS, truncateText } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import BookUser from 'lucide-react-native/icons/book-user';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../components/FieldRow';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { ItemForm } from '../../items/form/useItemForm';
import { useContactPicker } from '../../items/useContactPicker';
import { useHasPaidFeature } from '../../state/useLocalState';
import { SPACING } from '../../theme/metrics';

function ContactField({ form: { values, errors, setValues } }: { form: ItemForm }): ReactNode {
  const { t } = useLingui();
  const pickFromContacts = useContactPicker();

  async function pickContact(): Promise<void> {
    const picked = await pickFromContacts();
    if (!picked) return;
    setValues({
      contact: truncateText(picked.contact ?? values.contact, MAX_LENGTHS.contact),
      personName: values.personName || truncateText(picked.name, MAX_LENGTHS.personName),
    });
  }
  return (
    <FieldRow
      label={t`Contact`}
      icon={AtSign}
      placeholder={t`Phone or email`}
      value={values.contact}
      error={errors.contact}
      maxLength={MAX_LENGTHS.contact}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={(contact) => setValues({ contact })}
      trailing={
        <View style={styles.contactButton}>
          <IconButton
            icon={BookUser}
            label={t`Choose from contacts`}
            background="surfaceMuted"
            size={36}
            onPress={pickContact}
          />
        </View>
      }
    />
  );
}

function SequenceField({ form }: { form: ItemForm }): ReactNode {
  const { t } = useLingui();
  const label = t`Keep reminding me`;
  if (!useHasPaidFeature('reminderSequence')) {
    return (
      <Row
        icon={Repeat}
        label={label}
        description={t`You get one reminder. Pro repeats them until it’s settled.`}
        trailing={<Icon icon={Lock} color="textSecondary" size={18} />}
        onPress={() => router.navigate('/paywall?feature=reminderSequence')}
      />
    );
  }
  const { isSequenceEnabled } = form.values;
  return (
    <SwitchRow
      icon={Repeat}
      label={label}
      description={isSequenceEnabled ? t`Every few days, then weekly` : t`One reminder only`}
      isOn={isSequenceEnabled}
      onChange={(isOn) => form.setValues({ isSequenceEnabled: isOn })}
    />
  );
}

/** The fields that Quick Add leaves out. */
export function DetailFields({ form }: { form: ItemForm }): ReactNode {
  const { t } = useLingui();
  const { values, errors, setValues } = form;
  return (
    <>
      <RowGroup>
        <ContactField form={form} />
        <FieldRow
          label={t`Description`}
          icon={Package}
          placeholder={t`Model, condition, order number…`}
          value={values.itemDescription}
          error={errors.itemDescription}
          maxLength={MAX_LENGTHS.itemDescription}
          multiline
          onChangeText={(itemDescription) => setValues({ itemDescription })}
        />
        <FieldRow
          label={t`Notes`}
          icon={NotebookPen}
          placeholder={t`Only you can see these`}
          value={values.notes}
          error={errors.notes}
          maxLength={MAX_LENGTHS.notes}
          multiline
          onChangeText={(notes) => setValues({ notes })}
        />
      </RowGroup>
      <RowGroup>
        <SequenceField form={form} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  contactButton: { marginStart: -SPACING.sm, marginEnd: -SPACING.xs },
});
