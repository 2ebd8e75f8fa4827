import { Stack } from '../../navigation/stack';

export type CompaniesParamList = {
  CompanyDetail: { companyId: number };
};

export const companiesRoutes = <Stack.Group>{null}</Stack.Group>;
