import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.json',
  output: 'src/api/generated',
  // The app never calls the employer API.
  parser: { filters: { tags: { exclude: ['employer', 'health'] } } },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
      mutationOptions: false,
    },
    { name: 'zod', requests: false, responses: false },
  ],
});
