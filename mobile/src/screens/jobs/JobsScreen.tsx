import type { ReactElement } from 'react';

import { TabScreen } from '../../components/TabScreen';

export function JobsScreen(): ReactElement {
  return <TabScreen icon="briefcase" title="Jobs" />;
}
