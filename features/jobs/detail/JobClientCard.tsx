import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { ContactCard } from '@/features/clients/ContactCard';
import { openClient, openJobEditor } from '@/features/jobs/job-routes';
import { STATUS_BADGES } from '@/features/jobs/job-status';
import type { JobWithClient } from '@/lib/jobs/job-queries';

export function JobClientCard({ job, client }: JobWithClient): ReactElement {
  const addressHint = client ? null : 'Tap to add a client and an address.';
  return (
    <ContactCard
      title={client?.name ?? 'No client'}
      details={job.siteAddress ?? addressHint}
      client={client}
      address={job.siteAddress}
      badge={<Badge {...STATUS_BADGES[job.status]} />}
      onPress={() => (client ? openClient(client.id) : openJobEditor(job.id))}
    />
  );
}
