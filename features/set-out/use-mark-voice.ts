import { useEffect, useState } from 'react';

import { showSpeechError } from '@/features/audio/show-speech-error';
import { useGate } from '@/features/entitlement/use-gate';
import { useUnits } from '@/features/preferences/use-units';
import { useServices } from '@/features/services/services-context';
import { useIsScreenActive } from '@/features/services/use-is-screen-active';
import { spellLength } from '@/lib/speech/spell-length';

import { moveMarkIndex, type SetOut } from './set-out-store';

const READ_ALOUD = { type: 'readAloud' } as const;

export interface MarkVoice {
  isLocked: boolean;
  isOn: boolean;
  /** The pause between the end of one spoken mark and the next mark. 0 waits for a tap. */
  intervalSeconds: number;
  toggleVoice(): void;
  /** An interval turns the voice on. */
  setIntervalSeconds(intervalSeconds: number): void;
  repeatMark(): void;
}

/** Speaks the mark at `markIndex`, and advances to the next one if an interval is set. */
export function useMarkVoice({ marks }: SetOut, markIndex: number): MarkVoice {
  const { speech } = useServices();
  const { isAllowed, requireAccess } = useGate();
  const units = useUnits();
  const isScreenActive = useIsScreenActive();
  // Undefined while the voice is off. A new object speaks the mark again.
  const [settings, setSettings] = useState<{ intervalSeconds: number }>();
  const isLocked = !isAllowed(READ_ALOUD);
  const activeSettings = isLocked ? undefined : settings;

  const mark = marks[markIndex];
  const text = mark
    ? [spellLength(mark.positionMm, units), mark.label].filter(Boolean).join('. ')
    : 'That was the last mark.';

  useEffect(() => {
    if (!activeSettings || !isScreenActive) return;
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    speech.speakText(text, controller.signal).then(
      () => {
        if (controller.signal.aborted || activeSettings.intervalSeconds === 0 || !mark) return;
        timer = setTimeout(() => moveMarkIndex(1), activeSettings.intervalSeconds * 1000);
      },
      () => {
        // Advancing in silence would skip marks.
        setSettings(undefined);
        showSpeechError();
      },
    );
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [speech, activeSettings, isScreenActive, mark, text]);

  return {
    isLocked,
    isOn: activeSettings !== undefined,
    intervalSeconds: activeSettings?.intervalSeconds ?? 0,
    toggleVoice() {
      if (activeSettings) setSettings(undefined);
      else if (requireAccess(READ_ALOUD)) setSettings({ intervalSeconds: 0 });
    },
    setIntervalSeconds(intervalSeconds) {
      if (intervalSeconds === 0 && !activeSettings) return;
      if (requireAccess(READ_ALOUD)) setSettings({ intervalSeconds });
    },
    repeatMark: () => setSettings((current) => current && { ...current }),
  };
}
