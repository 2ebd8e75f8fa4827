import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { useHideToggle, type HideTarget } from '../hooks/useHideToggle';

export function HiddenBanner({ target, message }: { target: HideTarget; message: string }): ReactElement {
  const { showItem } = useHideToggle(target);
  return (
    <Banner tone="gray" icon="eye-off-outline" message={message} action={{ label: 'Show again', onPress: showItem }} />
  );
}
