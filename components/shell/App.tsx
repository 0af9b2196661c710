import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { createRuntime } from '@/services/runtime/createRuntime';
import type { Services } from '@/services/runtime/services';

import { Providers } from './Providers';

const routes = require.context('../../app', true, /\.tsx$/);

/** The root component, on the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  const runtime = createRuntime(services);
  void runtime.garden.open();
  return function App() {
    return (
      <Providers runtime={runtime}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  };
}
