import type { ReactElement } from 'react';

import { TabScreen } from '../../components/TabScreen';

export function TrainingsScreen(): ReactElement {
  return <TabScreen icon="school" title="Trainings" />;
}
