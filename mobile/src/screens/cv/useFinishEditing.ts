import { startCvSync } from '../../data/cv';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns a function that sends the draft and goes back, to the Apply sheet if `returnToJobId` is set. */
export function useFinishEditing(returnToJobId?: number): () => void {
  const navigation = useAppNavigation();
  return () => {
    // A second tap during the closing transition would close the screen below.
    if (!navigation.isFocused()) return;
    startCvSync();
    if (returnToJobId === undefined) navigation.goBack();
    // Merging keeps the cover letter that the sheet had selected.
    else navigation.popTo('JobDetail', { jobId: returnToJobId, isApplying: true }, { merge: true });
  };
}
