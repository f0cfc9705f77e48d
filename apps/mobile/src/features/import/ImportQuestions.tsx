import type { ImportChoices, SplitwiseSource, SpreadsheetSource } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import type { Option } from '../../components/OptionPicker';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatter } from '../../i18n/language';
import { useToday } from '../../state/useLocalState';

interface QuestionProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

function Question<Value>({ title, options, value, onSelect }: QuestionProps<Value>): ReactNode {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {options.map(({ value: optionValue, ...option }) => (
          <Row
            {...option}
            key={String(optionValue)}
            isSelected={optionValue === value}
            trailing={
              optionValue === value ? (
                <Icon icon={CircleCheck} color="primary" />
              ) : (
                <Icon icon={Circle} color="textSecondary" />
              )
            }
            onPress={() => onSelect(optionValue)}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface ImportQuestionsProps {
  source: SpreadsheetSource | SplitwiseSource;
  choices: ImportChoices;
  onChange: (changes: ImportChoices) => void;
}

/** Asks what the file cannot say: which member the owner is, or the order of day and month. */
export function ImportQuestions({ source, choices, onChange }: ImportQuestionsProps): ReactNode {
  const { t } = useLingui();
  const { formatDate, isolateText } = useFormatter();
  const today = useToday();

  if (source.type === 'splitwise') {
    return (
      <Question
        title={t`Which one is you?`}
        options={source.memberNames.map((label, value) => ({ value, label }))}
        value={source.ownerMemberIndex}
        onSelect={(ownerMemberIndex) => onChange({ ownerMemberIndex })}
      />
    );
  }

  if (!source.ambiguousDate) return null;
  const { dayFirst, monthFirst } = source.ambiguousDate;
  const date = isolateText(source.ambiguousDate.value);
  return (
    <Question
      title={t`Which date is ${date}?`}
      options={[
        {
          value: 'dayFirst' as const,
          label: formatDate(dayFirst, today),
          description: t`The day comes first`,
        },
        {
          value: 'monthFirst' as const,
          label: formatDate(monthFirst, today),
          description: t`The month comes first`,
        },
      ]}
      value={choices.dateOrder}
      onSelect={(dateOrder) => onChange({ dateOrder })}
    />
  );
}
