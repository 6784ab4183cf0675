import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { useLocalQuery } from '@/features/session/use-local-query';
import { listRecentTasks } from '@/lib/time/entry-queries';
import { suggestTasks } from '@/lib/time/task-suggestions';

import type { EntryFieldProps } from './entry-field-props';

export function TaskField({ draft: { jobId, task }, errors, onChange }: EntryFieldProps): ReactElement {
  const { data: recentTasks = [] } = useLocalQuery({
    key: ['recent-tasks', jobId],
    tables: ['time_entries'],
    query: (database) => database.read((queries) => listRecentTasks(queries, jobId)),
  });
  const suggestions = suggestTasks(recentTasks, task);
  return (
    <Card>
      <TextField
        label="Task"
        placeholder="e.g. Framing"
        value={task}
        onChangeText={(text) => onChange({ task: text })}
        error={errors.task}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange({ task: suggestion })} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
