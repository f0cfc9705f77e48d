import { MAX_LENGTHS, suggestPersonNames } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldRow } from '../../components/FieldRow';
import { SPACING } from '../../theme/metrics';
import type { ItemForm } from './useItemForm';

interface PersonFieldProps {
  form: ItemForm;
  knownPersonNames: readonly string[];
}

/** Suggests the known people whose names match what is typed. */
export function PersonField({
  form: { values, errors, setValues },
  knownPersonNames,
}: PersonFieldProps): ReactNode {
  const { t } = useLingui();
  const isComplete =
    values.personName.trim() === '' || knownPersonNames.includes(values.personName);
  const suggestions = isComplete ? [] : suggestPersonNames(values.personName, knownPersonNames);
  return (
    <View>
      <FieldRow
        label={t`Person`}
        icon={User}
        placeholder={t`Name`}
        value={values.personName}
        error={errors.personName}
        maxLength={MAX_LENGTHS.personName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(personName) => setValues({ personName })}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow>
            {suggestions.map((personName) => (
              <Chip
                key={personName}
                label={personName}
                tint="neutral"
                onPress={() => setValues({ personName })}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { alignItems: 'flex-end', marginTop: -SPACING.sm, marginBottom: SPACING.xs },
});
