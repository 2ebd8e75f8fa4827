import type { CompanyDetail } from '@jobfinch/core/api';
import { formatNumber, formatPercent, formatResponseDays } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { IconLine } from '../../components/IconLine';
import { StatRow, StatTile } from '../../components/StatTile';

const NO_VALUE = '–';

export function CompanyStats({ company }: { company: CompanyDetail }): ReactElement {
  const { openJobsCount, responseRate, medianResponseDays } = company;
  return (
    <>
      <StatRow>
        <StatTile value={formatNumber(openJobsCount)} label={openJobsCount === 1 ? 'Open job' : 'Open jobs'} />
        <StatTile value={responseRate === null ? NO_VALUE : formatPercent(responseRate)} label="Answered" />
        <StatTile
          value={medianResponseDays === null ? NO_VALUE : formatResponseDays(medianResponseDays)}
          label="Typical reply"
        />
      </StatRow>
      <IconLine
        icon="information-circle-outline"
        text={
          responseRate === null
            ? 'Too few applications to tell how often they answer.'
            : 'Reply figures cover the last 6 months.'
        }
      />
    </>
  );
}
