import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';

import { showError } from '@/components/flash';
import { readStoredJson, writeStoredJson } from '@/features/session/stored-json';
import { useAccount } from '@/features/session/use-account';
import { useLocalQuery } from '@/features/session/use-local-query';
import type { Calculation } from '@/lib/database/rows';
import { readJobMaterials, type JobMaterials } from '@/lib/materials/material-source';
import { getAccountKey } from '@/lib/session/storage-keys';
import { listAllJobCalculations } from '@/lib/sharing/job-rows';

const excludedIdsSchema = z.array(z.string());

export interface JobMaterialsQuery {
  /** Undefined while loading and after a failure. `rows` are all of the job's calculations, oldest first. */
  data: { rows: Calculation[]; materials: JobMaterials } | undefined;
  isError: boolean;
  refetch: () => void;
  /** The choice is kept on this phone, and is not synced. */
  setIncluded: (calculationId: string, isIncluded: boolean) => void;
}

export function useJobMaterials(jobId: string): JobMaterialsQuery {
  const queryClient = useQueryClient();
  const storageKey = getAccountKey(useAccount().user.id, `excludedMaterials:${jobId}`);
  const rowsQuery = useLocalQuery({
    key: ['all-job-calculations', jobId],
    tables: ['calculations'],
    query: (database) => database.read((queries) => listAllJobCalculations(queries, jobId)),
  });
  const excludedQuery = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await readStoredJson(storageKey, excludedIdsSchema)) ?? [],
    staleTime: Infinity,
    gcTime: 0,
  });
  const rows = rowsQuery.data;
  const excludedIds = excludedQuery.data;
  const data = useMemo(
    () => rows && excludedIds && { rows, materials: readJobMaterials(rows, excludedIds) },
    [rows, excludedIds],
  );

  function setIncluded(calculationId: string, isIncluded: boolean): void {
    const nextIds = queryClient.setQueryData<string[]>([storageKey], (ids = []) =>
      isIncluded ? ids.filter((id) => id !== calculationId) : [...ids, calculationId],
    );
    writeStoredJson(storageKey, nextIds).catch(() =>
      showError('This choice will not be kept when you leave. The phone may be full.'),
    );
  }

  return {
    data,
    isError: rowsQuery.isError || excludedQuery.isError,
    refetch: () => void Promise.all([rowsQuery.refetch(), excludedQuery.refetch()]),
    setIncluded,
  };
}
