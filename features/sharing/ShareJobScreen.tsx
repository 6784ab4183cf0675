import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SectionedList, type ListSection } from '@/components/SectionedList';
import { useJobMaterials } from '@/features/materials/use-job-materials';
import { useUnits } from '@/features/preferences/use-units';
import { summarizeCalculation } from '@/lib/calculators/registry';
import type { JobWithClient } from '@/lib/jobs/job-queries';
import { describeUnreadableRow } from '@/lib/materials/saved-row';

import {
  createJobDocument,
  listReadableRows,
  type JobContents,
  type JobPartId,
} from './documents/job-document';
import { LiveJobLoader } from './LiveJobLoader';
import { ProScreenGate } from './ProScreenGate';
import { ShareFooter } from './ShareFooter';
import { SummaryHeader } from './SummaryHeader';
import { SwitchListRow } from './SwitchListRow';
import { useShare } from './use-share';

const TITLE = 'Share job';

interface JobPart {
  id: JobPartId;
  label: string;
  hint: string;
}

export function ShareJobScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  return (
    <ProScreenGate screenTitle={TITLE} actionType="share">
      <LiveJobLoader jobId={jobId}>{(row) => <JobContentsLoader {...row} />}</LiveJobLoader>
    </ProScreenGate>
  );
}

function JobContentsLoader({ job, client }: JobWithClient): ReactElement {
  const query = useJobMaterials(job.id);
  if (query.data) return <JobPartPicker contents={{ job, client, ...query.data }} />;
  return (
    <Screen title={TITLE}>
      <QueryFallback query={query} subject="the job" />
    </Screen>
  );
}

/** Lists only the parts that the job has. */
function listJobParts({ job, client, materials }: JobContents): JobPart[] {
  const parts: JobPart[] = [];
  if (client) parts.push({ id: 'client', label: 'Client details', hint: client.name });
  if (job.notes.trim()) parts.push({ id: 'notes', label: 'Notes', hint: 'Everything in the job’s notes' });
  if (materials.sources.length > 0) {
    parts.push({ id: 'materials', label: 'Order list', hint: 'As it reads under Materials' });
  }
  return parts;
}

function JobPartPicker({ contents }: { contents: JobContents }): ReactElement {
  const units = useUnits();
  const { pendingFormat, shareDocument } = useShare();
  const [omittedIds, setOmittedIds] = useState<JobPartId[]>([]);

  function createSection(title: string, parts: JobPart[]): ListSection {
    const rows = parts.map(({ id, label, hint }) => (
      <SwitchListRow
        key={id}
        label={label}
        hint={hint}
        isOn={!omittedIds.includes(id)}
        onChange={(isOn) =>
          setOmittedIds((ids) => (isOn ? ids.filter((other) => other !== id) : [...ids, id]))
        }
      />
    ));
    return { key: title, title, rows };
  }

  const calculationParts = listReadableRows(contents).map((row) => ({
    id: row.id,
    label: row.title,
    hint: summarizeCalculation(row, units),
  }));
  const sections = [
    createSection('Include', listJobParts(contents)),
    createSection('Cut sheets', calculationParts),
  ];
  const warnings = contents.materials.unreadableRows.map(describeUnreadableRow);
  return (
    <Screen
      title={TITLE}
      footer={
        <ShareFooter
          secondFormat="text"
          pendingFormat={pendingFormat}
          onShare={(format) => shareDocument(format, () => createJobDocument(contents, omittedIds, units))}
        />
      }
    >
      <SectionedList
        header={
          <SummaryHeader
            caption="Job sheet"
            headline={contents.job.name}
            stats={[]}
            notices={warnings.map((message) => ({ tone: 'warning', message }))}
          />
        }
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title="Not much to send yet"
            hint="Add a client or notes, or save a calculation to this job, and they go on the sheet too."
          />
        }
        sections={sections.filter(({ rows }) => rows.length > 0)}
      />
    </Screen>
  );
}
