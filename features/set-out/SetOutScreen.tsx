import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showUndo } from '@/components/flash';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { AccentContext } from '@/components/theme';
import { useTabletScale } from '@/components/use-tablet-scale';
import { SPACING } from '@/constants/theme';
import { useKeepAwake } from '@/features/services/use-keep-awake';
import { formatCount } from '@/lib/units/format-number';

import { MarkView } from './MarkView';
import { moveMarkIndex, useSetOutStore, type SetOut } from './set-out-store';
import { SetOutFooter } from './SetOutFooter';
import { useMarkVoice } from './use-mark-voice';

const TITLE = 'Set-out marks';
const INTERVALS = [
  { value: 0, label: 'On tap' },
  { value: 5, label: 'Auto 5 s' },
  { value: 10, label: 'Auto 10 s' },
];

function SetOutView({ setOut }: { setOut: SetOut }): ReactElement {
  const markIndex = useSetOutStore((state) => state.markIndex);
  const voice = useMarkVoice(setOut, markIndex);
  const scale = useTabletScale();
  const mark = setOut.marks[markIndex];
  useKeepAwake(mark !== undefined);

  function restartList(): void {
    moveMarkIndex(-markIndex);
    if (mark) showUndo('Back at the first mark', () => useSetOutStore.setState({ setOut, markIndex }));
  }

  return (
    <Screen
      title={TITLE}
      headerAction={
        <IconButton
          icon={voice.isOn ? 'volume-high' : 'volume-mute-outline'}
          label={voice.isOn ? 'Stop reading aloud' : 'Read aloud'}
          tone={voice.isOn ? 'accent' : 'default'}
          onPress={voice.toggleVoice}
        />
      }
      footer={<SetOutFooter markIndex={markIndex} markCount={setOut.marks.length} />}
    >
      <ScreenScrollView contentContainerStyle={[styles.content, { gap: SPACING.md * scale }]}>
        {mark ? (
          <>
            <MarkView setOut={setOut} mark={mark} markIndex={markIndex} />
            <SegmentedControl
              label="Go to the next mark"
              options={INTERVALS.map((option) => ({
                ...option,
                isLocked: voice.isLocked && option.value > 0,
              }))}
              value={voice.intervalSeconds}
              onChange={voice.setIntervalSeconds}
            />
          </>
        ) : (
          <EmptyState
            icon="checkmark-done"
            title="All marked out"
            hint={`${setOut.title}: ${formatCount(setOut.marks.length, 'mark')} ${setOut.origin}.`}
          />
        )}
        <View style={styles.actions}>
          {markIndex > 0 && (
            <Button label="Start again" icon="refresh" variant="plain" onPress={restartList} />
          )}
          {mark && voice.isOn && (
            <Button
              label="Say it again"
              icon="volume-high-outline"
              variant="plain"
              onPress={voice.repeatMark}
            />
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

export function SetOutScreen(): ReactElement {
  const setOut = useSetOutStore((state) => state.setOut);
  if (!setOut || setOut.marks.length === 0) {
    return (
      <Screen title={TITLE}>
        <ScreenScrollView>
          <EmptyState
            icon="locate-outline"
            title="No marks to set out"
            hint="Open a calculator’s Marks tab and tap “Set out the marks”."
            action={{ label: 'Choose a tool', onPress: () => router.dismissTo('/') }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <AccentContext value={setOut.accent}>
      <SetOutView setOut={setOut} />
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: SPACING.xs },
  // The row keeps its height while it is empty, so that the mark does not move when a button appears.
  actions: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: -SPACING.sm,
  },
});
