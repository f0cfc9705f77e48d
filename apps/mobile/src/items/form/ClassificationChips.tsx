import { getKindName, ITEM_KINDS, type Direction } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { ChipRow } from '../../components/ChipRow';
import type { Option } from '../../components/OptionPicker';
import { SelectChip } from '../../components/Select';
import { useLanguage } from '../../i18n/language';
import { useWorkspaceOptions } from '../../state/useWorkspaces';
import { KIND_ICONS } from '../itemKinds';
import type { ItemForm } from './useItemForm';

/** The item's kind, direction and workspace. */
export function ClassificationChips({
  form: { values, setValues },
}: {
  form: ItemForm;
}): ReactNode {
  const { t } = useLingui();
  const { locale } = useLanguage();
  const workspaceOptions = useWorkspaceOptions();
  const kindOptions = ITEM_KINDS.map((kind) => ({
    value: kind,
    label: getKindName(kind, locale),
    icon: KIND_ICONS[kind],
  }));
  const directionOptions: Option<Direction>[] = [
    { value: 'receivable', label: t`Owes me`, icon: ArrowDownLeft },
    { value: 'payable', label: t`I owe`, icon: ArrowUpRight },
  ];
  return (
    <ChipRow>
      <SelectChip
        title={t`Kind`}
        options={kindOptions}
        value={values.kind}
        onChange={(kind) => setValues({ kind })}
      />
      <SelectChip
        title={t`Who owes`}
        tint={values.direction === 'payable' ? 'payable' : 'primary'}
        options={directionOptions}
        value={values.direction}
        onChange={(direction) => setValues({ direction })}
      />
      {workspaceOptions.length > 1 && (
        <SelectChip
          title={t`Workspace`}
          options={workspaceOptions}
          value={values.workspaceId}
          onChange={(workspaceId) => setValues({ workspaceId })}
        />
      )}
    </ChipRow>
  );
}
