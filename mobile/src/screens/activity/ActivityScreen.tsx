import type { ReactElement } from 'react';

import { TabScreen } from '../../components/TabScreen';

export function ActivityScreen(): ReactElement {
  return <TabScreen icon="pulse" title="My Activity" />;
}
