import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useGate } from '@/features/entitlement/use-gate';

const LOCKED_TEXTS = {
  viewMaterials: {
    title: 'The order list needs Pro',
    hint: 'Pro adds up the timber, sheets, boards and concrete of every calculation saved to a job.',
  },
  share: {
    title: 'Sharing needs Pro',
    hint: 'Pro sends cut sheets, jobs and timesheets. You can export all your data for free in Settings.',
  },
};

interface Props {
  screenTitle: string;
  actionType: keyof typeof LOCKED_TEXTS;
  children: ReactElement;
}

/** Locks a whole screen, which a link can reach or a subscription can expire on. */
export function ProScreenGate({ screenTitle, actionType, children }: Props): ReactElement {
  const { isAllowed, requireAccess } = useGate();
  if (isAllowed({ type: actionType })) return children;
  return (
    <Screen title={screenTitle}>
      <ScreenScrollView>
        <EmptyState
          icon="lock-closed-outline"
          {...LOCKED_TEXTS[actionType]}
          action={{ label: 'See Pro', onPress: () => requireAccess({ type: actionType }) }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
