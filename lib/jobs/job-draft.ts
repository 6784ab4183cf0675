import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { validateClientDraft, type ClientDraft } from '@/lib/clients/client-draft';
import type { Job, JobStatus, RowValues } from '@/lib/database/rows';
import { JOB_STATUSES } from '@/lib/database/schema';
import { createFailure, createSuccess, type Result } from '@/lib/result';
import { convertEmptyToNull, createTextSchema, parseDraft, type FieldErrors } from '@/lib/text-fields';

const MAX_ADDRESS_LENGTH = 500;
const MAX_TITLE_LENGTH = 200;

/** What the job editor holds. */
export interface JobDraft {
  name: string;
  siteAddress: string;
  status: JobStatus;
  clientId: string | null;
  /** A client to create with the job. It takes precedence over `clientId`. */
  newClient: ClientDraft | null;
}

export interface JobValues {
  job: Omit<RowValues<'jobs'>, 'notes'>;
  newClient: RowValues<'clients'> | null;
}

export interface JobErrors extends FieldErrors<Omit<JobDraft, 'newClient'>> {
  newClient?: FieldErrors<ClientDraft>;
}

export const jobNameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Give the job a name.');
export const calculationTitleSchema = createTextSchema(MAX_TITLE_LENGTH).min(
  1,
  'Give the calculation a name.',
);

const jobSchema = z.object({
  name: jobNameSchema,
  siteAddress: createTextSchema(MAX_ADDRESS_LENGTH).transform(convertEmptyToNull),
  status: z.enum(JOB_STATUSES),
  clientId: z.string().nullable(),
});

export function createJobDraft(job: Job | null): JobDraft {
  return {
    name: job?.name ?? '',
    siteAddress: job?.siteAddress ?? '',
    status: job?.status ?? 'active',
    clientId: job?.clientId ?? null,
    newClient: null,
  };
}

export function validateJobDraft({ newClient, ...fields }: JobDraft): Result<JobValues, JobErrors> {
  const job = parseDraft(jobSchema, fields);
  const client = newClient ? validateClientDraft(newClient) : createSuccess(null);
  if (job.ok && client.ok) return createSuccess({ job: job.value, newClient: client.value });
  return createFailure({ ...(job.ok ? {} : job.error), ...(client.ok ? {} : { newClient: client.error }) });
}
