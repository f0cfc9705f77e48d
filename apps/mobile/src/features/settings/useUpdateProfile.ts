import { updateProfile, type ProfileFields } from '@iou/core';
import { useCommitAction, type CommitFeedback } from '../../state/useCommitAction';
import { useProfile } from '../../state/useLocalState';

/** The returned function resolves to false when nothing was stored. */
export function useUpdateProfile(): (
  fields: Partial<ProfileFields>,
  feedback?: CommitFeedback,
) => Promise<boolean> {
  const commitAction = useCommitAction();
  const profile = useProfile();
  return (fields, feedback) =>
    commitAction((context) => updateProfile(profile, fields, context), feedback);
}
