import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { ProBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { useFieldStyles } from '@/components/Field';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { createStylesHook, useTheme } from '@/components/theme';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { useGate } from '@/features/entitlement/use-gate';
import type { NotesAutosaver } from '@/lib/jobs/notes-autosaver';

const PLACEHOLDER = 'Materials, access, reminders';

interface Props {
  autosaver: NotesAutosaver;
  onFocus: () => void;
}

export function JobNotes({ autosaver, onFocus }: Props): ReactElement {
  const { colors, accent, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { isAllowed, requireAccess } = useGate();
  const { text, savedText, lengthError, hasFailedSave } = useStore(autosaver.store);
  const error = lengthError ?? (hasFailedSave ? 'These notes aren’t saved yet.' : undefined);
  const [isFocused, setIsFocused] = useState(false);
  const [wasEdited, setWasEdited] = useState(false);
  // Clearing existing notes in order to rewrite them must not lock the field.
  const action = { type: 'addNotes', hasNotes: wasEdited || text !== '' } as const;

  if (!isAllowed(action)) {
    return (
      <Section title="Notes">
        <ListCard>
          <ListRow
            title="Add notes"
            subtitle={PLACEHOLDER}
            trailing={<ProBadge />}
            onPress={() => requireAccess(action)}
          />
        </ListCard>
      </Section>
    );
  }
  const status = (
    <Text variant="label" tone="muted" style={styles.status}>
      {text === savedText ? 'Saved' : 'Saving…'}
    </Text>
  );
  return (
    <Section title="Notes" action={wasEdited && !error && status}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          isFocused && fieldStyles.focusedBox,
          !!error && fieldStyles.invalidBox,
        ]}
      >
        <TextInput
          multiline
          aria-label="Notes"
          placeholder={PLACEHOLDER}
          placeholderTextColor={colors.textMuted}
          cursorColor={accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={(newText) => {
            setWasEdited(true);
            autosaver.setText(newText);
          }}
          onFocus={() => {
            setIsFocused(true);
            onFocus();
          }}
          onBlur={() => {
            setIsFocused(false);
            void autosaver.flush();
          }}
          style={[fieldStyles.input, styles.input]}
        />
      </View>
      {error && <Notice tone="error" message={error} />}
      {hasFailedSave && !lengthError && (
        <Button label="Try saving again" icon="refresh" variant="tinted" onPress={autosaver.flush} />
      )}
    </Section>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  status: { textTransform: 'none' },
  box: { borderWidth: 1, borderRadius: RADII.lg, backgroundColor: colors.card },
  input: {
    minHeight: 76,
    // Fits above the keyboard of a small phone; longer notes scroll.
    maxHeight: 220,
    paddingHorizontal: SPACING.lg,
    fontFamily: FONTS.regular,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
