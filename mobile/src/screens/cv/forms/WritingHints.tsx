import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { IconLine } from '../../../components/IconLine';
import { SectionHeader } from '../../../components/SectionHeader';

export function WritingHints({ hints }: { hints: string[] }): ReactElement {
  return (
    <Card>
      <SectionHeader variant="label" title="Writing tips" />
      {hints.map((hint) => (
        <IconLine key={hint} icon="bulb-outline" iconColor="amber" text={hint} />
      ))}
    </Card>
  );
}
