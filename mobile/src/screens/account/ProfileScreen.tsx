import type { ReactElement } from 'react';

import { TabScreen } from '../../components/TabScreen';

export function ProfileScreen(): ReactElement {
  return <TabScreen icon="person-circle" title="Profile" />;
}
