import { useMemo, type ReactElement } from 'react';

import { CvLoader } from './CvLoader';
import { CvOverview } from './CvOverview';
import { CvSectionEditor } from './CvSectionScreen';
import { locateCompletenessItem } from './locations';
import type { RootScreenProps } from '../../navigation/types';

/** The whole CV, or with `item` only the form that earns it, so that Back returns to the caller in one step. */
export function CvEditorScreen({ route }: RootScreenProps<'CvEditor'>): ReactElement {
  const { item, returnToJobId } = route.params ?? {};
  const location = useMemo(() => item && locateCompletenessItem(item), [item]);
  if (location) return <CvSectionEditor location={location} returnToJobId={returnToJobId} />;
  return <CvLoader>{(cv) => <CvOverview cv={cv} returnToJobId={returnToJobId} />}</CvLoader>;
}
