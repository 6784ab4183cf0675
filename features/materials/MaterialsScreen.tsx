import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useUnits } from '@/features/preferences/use-units';
import { LiveJobLoader } from '@/features/sharing/LiveJobLoader';
import { ProScreenGate } from '@/features/sharing/ProScreenGate';
import { ShareFooter } from '@/features/sharing/ShareFooter';
import { useShare } from '@/features/sharing/use-share';
import type { Job } from '@/lib/database/rows';

import { createMaterialsDocument } from './materials-document';
import { MaterialsList } from './MaterialsList';
import { useJobMaterials } from './use-job-materials';

const TITLE = 'Materials';

export function MaterialsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProScreenGate screenTitle={TITLE} actionType="viewMaterials">
      <LiveJobLoader jobId={id}>{({ job }) => <JobMaterialsView job={job} />}</LiveJobLoader>
    </ProScreenGate>
  );
}

function JobMaterialsView({ job }: { job: Job }): ReactElement {
  const units = useUnits();
  const query = useJobMaterials(job.id);
  const { pendingFormat, shareDocument } = useShare();
  const materials = query.data?.materials;

  if (!materials) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={query} subject="the materials" />
      </Screen>
    );
  }
  if (materials.sources.length === 0 && materials.unreadableRows.length === 0) {
    return (
      <Screen title={TITLE}>
        <ScreenScrollView>
          <EmptyState
            icon="cart-outline"
            title="Nothing to order yet"
            hint="Save a wall, deck, slab or cut list to this job, and its materials add up here."
            action={{
              label: 'Open a calculator',
              icon: 'calculator-outline',
              onPress: () => router.dismissTo('/'),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <ShareFooter
          secondFormat="text"
          pendingFormat={pendingFormat}
          isDisabled={!materials.sources.some(({ isIncluded }) => isIncluded)}
          onShare={(format) => shareDocument(format, () => createMaterialsDocument(job, materials, units))}
        />
      }
    >
      <MaterialsList jobName={job.name} materials={materials} onChangeIncluded={query.setIncluded} />
    </Screen>
  );
}
