import type { Tone } from '@/components/tone';
import type { JobStatus } from '@/lib/database/rows';
import { JOB_STATUSES } from '@/lib/database/schema';

export const STATUS_BADGES: Record<JobStatus, { label: string; tone: Tone }> = {
  quoted: { label: 'Quoted', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  done: { label: 'Done', tone: 'secondary' },
  archived: { label: 'Archived', tone: 'muted' },
};

export const STATUS_OPTIONS = JOB_STATUSES.map((value) => ({ value, label: STATUS_BADGES[value].label }));
