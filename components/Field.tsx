import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { FONTS, RADII, SPACING } from '@/constants/theme';

import { Text } from './Text';
import { createStylesHook } from './theme';
import { useAnnouncement } from './use-announcement';

/** At the regular text size. For lining a button up with a field's box. */
export const FIELD_METRICS = { labelHeight: 16, labelGap: 6, boxHeight: 52 };

interface Props {
  label: string;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, and its error or hint below. */
export function Field({ label, error, hint, children, style }: Props): ReactElement {
  const styles = useFieldStyles();
  const message = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {message ? (
        <Text variant="caption" tone={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

/** The look that text, number and picker inputs share. */
export const useFieldStyles = createStylesHook(({ colors, accent }) => ({
  field: { gap: FIELD_METRICS.labelGap },
  box: {
    minHeight: FIELD_METRICS.boxHeight,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focusedBox: { borderColor: accent, boxShadow: `0 0 0 1px ${accent}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
