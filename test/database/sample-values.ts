import type { RowValues } from '@/lib/database/rows';

export const SAMPLE_CLIENT: RowValues<'clients'> = { name: 'Sample Client', phone: null, email: null };

export const SAMPLE_JOB: RowValues<'jobs'> = {
  clientId: null,
  name: 'Sample Job',
  siteAddress: null,
  status: 'active',
  notes: '',
};

export const SAMPLE_CALCULATION: RowValues<'calculations'> = {
  jobId: null,
  kind: 'stairs',
  title: 'Sample Stairs',
  inputs: { schemaVersion: 1, totalRiseMm: 2700 },
  results: { riserCount: 15 },
  unitsAtSave: 'metric',
};

export const SAMPLE_TIME_ENTRY: RowValues<'time_entries'> = {
  jobId: '00000000-0000-4000-8000-000000000001',
  date: '2026-03-02',
  startAt: '2026-03-02T07:00:00.000Z',
  endAt: '2026-03-02T15:00:00.000Z',
  minutes: 450,
  breakMinutes: 30,
  task: 'Framing',
  running: false,
};
