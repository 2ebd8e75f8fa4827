import type { CompanyDetail } from '@jobfinch/core/api';
import { useLayoutEffect, type ReactElement } from 'react';

import { CompanyHeading } from './CompanyHeading';
import { CompanyJobs } from './CompanyJobs';
import { CompanySection } from './CompanySection';
import { CompanyStats } from './CompanyStats';
import { Testimonials } from './Testimonials';
import { Card } from '../../components/Card';
import { HiddenBanner } from '../../components/HiddenBanner';
import { IconButton } from '../../components/IconButton';
import { IconLine } from '../../components/IconLine';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TextSection } from '../../components/TextSection';
import { useCompany } from '../../data/companies';
import { invalidateTags } from '../../data/queryClient';
import { useHideToggle } from '../../hooks/useHideToggle';
import type { RootScreenProps } from '../../navigation/types';

export function CompanyDetailScreen({ navigation, route }: RootScreenProps<'CompanyDetail'>): ReactElement {
  const query = useCompany(route.params.companyId);
  const loadedCompany = query.data;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: loadedCompany && (() => <HideButton company={loadedCompany} />) });
  }, [loadedCompany, navigation]);

  return (
    <QueryView query={query} subject="this company">
      {(company) => (
        <ScrollScreen onRefresh={() => invalidateTags('directory', 'search')}>
          <CompanyHeading company={company} />
          {company.isHidden && (
            <HiddenBanner target={{ company }} message="Hidden from your lists, matches and alerts." />
          )}
          <CompanyStats company={company} />
          <TextSection title="About" text={company.about} />
          {company.benefits.length > 0 && (
            <CompanySection title="Benefits">
              <Card>
                {company.benefits.map((benefit, index) => (
                  <IconLine key={index} variant="body" icon="checkmark-circle" iconColor="green" text={benefit} />
                ))}
              </Card>
            </CompanySection>
          )}
          {company.testimonials.length > 0 && <Testimonials testimonials={company.testimonials} />}
          <CompanyJobs key={company.id} company={company} />
        </ScrollScreen>
      )}
    </QueryView>
  );
}

function HideButton({ company }: { company: CompanyDetail }): ReactElement | null {
  const { hideItem, isPending } = useHideToggle({ company });
  if (company.isHidden) return null;
  return <IconButton icon="eye-off-outline" label="Hide this company" isDisabled={isPending} onPress={hideItem} />;
}
