import { renderHook } from '@testing-library/react-native';

import { ServicesProvider, useServices } from './ServicesProvider';
import { createFakeServices } from '../testing/fakeServices';

test('useServices returns the services of the provider', () => {
  const services = createFakeServices();

  const { result } = renderHook(useServices, {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });

  expect(result.current).toBe(services);
});

test('useServices throws without a provider', () => {
  expect(() => renderHook(useServices)).toThrow('requires a ServicesProvider');
});
