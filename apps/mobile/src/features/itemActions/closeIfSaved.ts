import { goBack } from '../../components/goBack';

/** A menu stays open after a failed write, so that the user can try again. */
export async function closeIfSaved(isSaved: Promise<boolean>): Promise<void> {
  if (await isSaved) goBack();
}
