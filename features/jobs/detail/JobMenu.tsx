import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { showUndo } from '@/components/flash';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { useGate } from '@/features/entitlement/use-gate';
import { openJobEditor } from '@/features/jobs/job-routes';
import { useTransaction } from '@/features/session/use-transaction';
import type { Job, JobStatus } from '@/lib/database/rows';
import type { GatedAction } from '@/lib/entitlement/gates';
import { updateJob } from '@/lib/jobs/job-mutations';

interface Props {
  job: Job;
  onDelete: () => void;
  onClose: () => void;
}

export function JobMenu({ job, onDelete, onClose }: Props): ReactElement {
  const runTransaction = useTransaction();
  const { isAllowed, requireAccess } = useGate();

  function createGatedLink(action: GatedAction, href: Href): Pick<MenuItem, 'isLocked' | 'onPress'> {
    return {
      isLocked: !isAllowed(action),
      onPress() {
        if (requireAccess(action)) router.navigate(href);
      },
    };
  }

  async function changeStatus(status: JobStatus, message: string): Promise<void> {
    const result = await runTransaction((transaction) => updateJob(transaction, job, { status }));
    if (!result.ok) return;
    showUndo(message, () =>
      runTransaction((transaction) => updateJob(transaction, result.value, { status: job.status })),
    );
  }

  const items: MenuItem[] = [
    { label: 'Edit job', icon: 'create-outline', onPress: () => openJobEditor(job.id) },
    {
      label: 'Materials',
      icon: 'cart-outline',
      ...createGatedLink(
        { type: 'viewMaterials' },
        { pathname: '/jobs/[id]/materials', params: { id: job.id } },
      ),
    },
    {
      label: 'Share job',
      icon: 'share-outline',
      ...createGatedLink({ type: 'share' }, { pathname: '/share/job', params: { jobId: job.id } }),
    },
    {
      label: 'Share timesheet',
      icon: 'document-text-outline',
      ...createGatedLink({ type: 'share' }, { pathname: '/share/timesheet', params: { jobId: job.id } }),
    },
    job.status === 'archived'
      ? {
          label: 'Unarchive',
          icon: 'arrow-undo-outline',
          onPress: () => changeStatus('active', 'Job is active again'),
        }
      : {
          label: 'Archive',
          icon: 'archive-outline',
          onPress: () => changeStatus('archived', 'Job archived'),
        },
    { label: 'Delete job', icon: 'trash-outline', isDestructive: true, onPress: onDelete },
  ];
  return <MenuSheet title="Job options" items={items} onClose={onClose} />;
}
