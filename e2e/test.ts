// Every browser test fails on an uncaught error, and on any request that leaves the app's origin.
import { test as base, expect } from '@playwright/test';

import { serve } from './serve';

export const test = base.extend<object, { origin: string }>({
  origin: [
    async ({ browserName: _ }, provide) => {
      const server = await serve();
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ origin }, provide) => provide(origin),

  context: async ({ context, origin }, provide) => {
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== origin && !request.url().startsWith('data:'))
        faults.push(request.url());
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
