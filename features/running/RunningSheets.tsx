import type { ReactElement } from 'react';

import { showUndo } from '@/components/flash';
import { VoiceNoteSheet } from '@/features/audio/VoiceNoteSheet';

import { useRunningState, type RunningPartProps } from './running-context';
import { upsertSegment } from './segment-edits';
import { getSegmentTitle } from './segment-text';
import { SegmentSheet } from './SegmentSheet';

/** The sheet that is open on a segment, if any. */
export function RunningSheets({
  inputs: { segments },
  setInputs,
  isReadOnly,
}: RunningPartProps): ReactElement | null {
  const { microphone, openSheet, setOpenSheet } = useRunningState();
  if (!openSheet) return null;
  const { type, segmentId } = openSheet;
  const segment = segments.find(({ id }) => id === segmentId);
  const closeSheet = (): void => setOpenSheet(undefined);

  if (type === 'segment') {
    return segment ? (
      <SegmentSheet segments={segments} segment={segment} onEdit={setInputs} onClose={closeSheet} />
    ) : null;
  }

  // The old file stays on the device: the Undo needs it, and so may a saved calculation.
  function changeClip(audioId: string | undefined): void {
    setInputs(upsertSegment(segmentId, { audioId }));
    if (segment?.audioId === undefined) return;
    const message = audioId === undefined ? 'Voice note deleted' : 'Voice note replaced';
    showUndo(message, () => setInputs(upsertSegment(segmentId, { audioId: segment.audioId })));
  }

  return (
    <VoiceNoteSheet
      key={segmentId}
      title={`${getSegmentTitle(segment ? segments.indexOf(segment) : segments.length)} voice note`}
      clipId={segment?.audioId}
      microphone={microphone}
      onChangeClip={isReadOnly ? undefined : changeClip}
      onClose={closeSheet}
    />
  );
}
