import { MAX_LENGTHS, cleanInputText } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { z } from 'zod/v3';
import { NameSheet } from '../../components/NameSheet';
import { useProfile } from '../../state/useLocalState';
import { useUpdateProfile } from './useUpdateProfile';

const displayNameSchema = z.string().transform(cleanInputText);

export function DisplayNameSheet(): ReactNode {
  const { t } = useLingui();
  const updateProfile = useUpdateProfile();
  return (
    <NameSheet
      title={t`Your name`}
      initialName={useProfile().displayName}
      hint={t`People who open your payback links see only your first name.`}
      autoComplete="name"
      maxLength={MAX_LENGTHS.displayName}
      schema={displayNameSchema}
      onSave={(displayName) => updateProfile({ displayName })}
    />
  );
}
