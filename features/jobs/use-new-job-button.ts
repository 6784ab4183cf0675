import { router } from 'expo-router';

import { useGate } from '@/features/entitlement/use-gate';
import { useCreateJobAction } from '@/features/entitlement/use-gated-actions';

interface NewJobButtonProps {
  label: string;
  icon: 'add';
  isLocked: boolean;
  onPress: () => void;
}

/** The props of a "New job" button, which opens the editor or the Paywall. */
export function useNewJobButton(clientId?: string): NewJobButtonProps {
  const { isAllowed, requireAccess } = useGate();
  const action = useCreateJobAction();
  return {
    label: 'New job',
    icon: 'add',
    isLocked: !isAllowed(action),
    onPress() {
      if (requireAccess(action)) router.navigate({ pathname: '/jobs/new', params: { clientId } });
    },
  };
}
