import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/theme';

import { useClipQueueStore } from './clip-queue-store';
import { useClipPlayer } from './use-clip-player';

/** Plays one clip. Must be keyed by `clipId`. */
export function ClipPlayback({
  clipId,
  startsPlaying,
}: {
  clipId: string;
  startsPlaying: boolean;
}): ReactElement {
  const { state, progress, setIsPlaying } = useClipPlayer(clipId, startsPlaying);
  const isRejected = useClipQueueStore(({ rejectedIds }) => rejectedIds.includes(clipId));
  if (state === 'missing') {
    return (
      <Notice
        tone="muted"
        message="This voice note isn’t on this phone yet. It arrives when the phone that recorded it has synced, and this one has signal."
      />
    );
  }
  const isPlaying = state === 'playing';
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? 'Stop playing' : 'Play'}
          tone="accent"
          onPress={() => setIsPlaying(!isPlaying)}
          style={styles.button}
        />
        <View style={styles.track}>
          <Text variant="heading">{isPlaying ? 'Playing' : 'Ready to play'}</Text>
          <ProgressBar label="Played" fraction={progress} />
        </View>
      </View>
      {isRejected && (
        <Notice
          tone="warning"
          message="This voice note is on this phone only. The server refused it: your voice note storage may be full."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  button: { width: 64, height: 64, borderRadius: RADII.pill },
  track: { flex: 1, gap: SPACING.sm },
});
