import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { ServicesContext } from '@/features/services/services-context';
import type { Services } from '@/lib/services/services';

interface Props {
  services: Services;
  /** The `require.context` of app/. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
  /** Drawn over the app. */
  children?: ReactNode;
}

/** The whole app, on the services that an entry point hands in. */
export function AppRoot({ services, routes, children }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
      {children}
    </ServicesContext>
  );
}
