import type { ReactElement } from 'react';

import { TabScreen } from '../../components/TabScreen';

export function CompaniesScreen(): ReactElement {
  return <TabScreen icon="business" title="Companies" />;
}
