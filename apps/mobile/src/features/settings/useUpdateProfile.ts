import { updateProfile, type ProfileFields } from '@iou/core';
import { useCommit, type CommitFeedback } from '../../state/useCommit';
import { useProfile } from '../../state/useLocalState';

/** The returned function resolves to false when nothing was stored. */
export function useUpdateProfile(): (
  fields: Partial<ProfileFields>,
  feedback?: CommitFeedback,
) => Promise<boolean> {
  const commit = useCommit();
  const profile = useProfile();
  return (fields, feedback) =>
    commit((context) => updateProfile(profile, fields, context), feedback);
}
