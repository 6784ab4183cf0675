import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from './stack-options';

export function AuthLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
