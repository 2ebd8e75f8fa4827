import { Stack } from '../../navigation/stack';

export type CompaniesParamList = {
  CompanyDetail: { companyId: string };
};

export const companiesRoutes = <Stack.Group>{null}</Stack.Group>;
