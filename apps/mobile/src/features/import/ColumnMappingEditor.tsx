import {
  IMPORT_FIELDS,
  truncateText,
  type ColumnMapping,
  type ImportColumn,
  type ImportField,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { OptionPicker } from '../../components/OptionPicker';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useLanguage } from '../../i18n/language';
import { FIELD_LABELS } from './importMessages';

const MAX_SAMPLE_LENGTH = 40;

interface ColumnMappingEditorProps {
  columns: readonly ImportColumn[];
  onChange: (mapping: ColumnMapping) => void;
}

/** One row per column that holds values, with the field that it is read as. */
export function ColumnMappingEditor({ columns, onChange }: ColumnMappingEditorProps): ReactNode {
  const { t } = useLingui();
  const { i18n, formatter } = useLanguage();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getFieldLabel = (field: ImportField | null): string =>
    field ? i18n._(FIELD_LABELS[field]) : t`Don’t import`;

  function getColumnLabel(index: number): string {
    const columnNumber = formatter.formatNumber(index + 1);
    return (
      truncateText(columns[index]?.header ?? '', MAX_SAMPLE_LENGTH) || t`Column ${columnNumber}`
    );
  }

  /** A field has one column, so choosing it removes it from its previous column. */
  function selectField(selectedField: ImportField | null): void {
    const mapping = columns.map(({ field }) => (field === selectedField ? null : field));
    onChange(mapping.map((field, index) => (index === editedIndex ? selectedField : field)));
  }

  return (
    <>
      <RowGroup>
        {columns.map(
          ({ header, sampleValue, field }, index) =>
            (header !== '' || sampleValue !== '') && (
              <Row
                key={index}
                label={getColumnLabel(index)}
                description={truncateText(sampleValue, MAX_SAMPLE_LENGTH) || undefined}
                value={getFieldLabel(field)}
                onPress={() => setEditedIndex(index)}
              />
            ),
        )}
      </RowGroup>
      {editedIndex !== null && (
        <OptionPicker
          title={getColumnLabel(editedIndex)}
          options={[null, ...IMPORT_FIELDS].map((value) => ({
            value,
            label: getFieldLabel(value),
          }))}
          value={columns[editedIndex]?.field ?? null}
          onChange={selectField}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
