import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { OptionPicker } from '../../components/OptionPicker';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../state/contexts';
import { usePreferences } from '../../state/preferences';
import { useSelectedWorkspaceId, useWorkspaceOptions } from '../../state/useWorkspaces';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

export function WorkspaceSwitcher(): ReactNode {
  const { t } = useLingui();
  const { userId } = useAccount();
  const { updatePreferences } = usePreferences();
  const selectedId = useSelectedWorkspaceId();
  const workspaceOptions = useWorkspaceOptions();
  const [isOpen, setIsOpen] = useState(false);

  const hasChoice = workspaceOptions.length > 1;
  const allOption = { value: null, label: t({ message: 'All', context: 'All workspaces' }) };
  const options = hasChoice ? [allOption, ...workspaceOptions] : workspaceOptions;
  const value = hasChoice ? selectedId : userId;
  const name = options.find((option) => option.value === value)?.label ?? '';

  function openWorkspaces(): void {
    setIsOpen(false);
    router.navigate('/workspaces');
  }
  return (
    <>
      <Touchable
        aria-label={t`Workspace: ${name}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="title" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isOpen && (
        <OptionPicker
          title={t`Workspace`}
          options={options}
          value={value}
          onChange={(selectedWorkspaceId) => updatePreferences({ selectedWorkspaceId })}
          onDismiss={() => setIsOpen(false)}
        >
          <RowGroup>
            <Row icon={Briefcase} label={t`Manage workspaces`} onPress={openWorkspaces} />
          </RowGroup>
        </OptionPicker>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
