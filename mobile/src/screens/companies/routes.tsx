import { CompanyDetailScreen } from './CompanyDetailScreen';
import { Stack } from '../../navigation/stack';

export type CompaniesParamList = {
  CompanyDetail: { companyId: number };
};

export const companiesRoutes = (
  <Stack.Group>
    <Stack.Screen name="CompanyDetail" component={CompanyDetailScreen} />
  </Stack.Group>
);
