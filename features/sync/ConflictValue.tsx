import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { createStylesHook } from '@/components/theme';
import { RADII, SPACING } from '@/constants/theme';

const COLLAPSED_LINE_COUNT = 6;
const COLLAPSED_LENGTH = 200;

/** One side of a conflict. Long notes are collapsed until they are asked for. */
export function ConflictValue({ label, text }: { label: string; text: string }): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > COLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View style={styles.box}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text selectable numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && <Button label="Show all" variant="plain" onPress={() => setIsExpanded(true)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
}));
