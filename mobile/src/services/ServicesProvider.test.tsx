import { renderHook } from '@testing-library/react-native';

import { createFakeServices } from '../testing/fakeServices';
import { ServicesProvider, useServices } from './ServicesProvider';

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
