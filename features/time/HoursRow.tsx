import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { SPACING } from '@/constants/theme';

interface Props {
  title: string;
  /** Shown beside the title, or under it when text is large. */
  hours: ReactNode;
  /** Lines of detail, which take the row's full width. */
  children?: ReactNode;
  onPress: () => void;
}

export function HoursRow({ title, hours, children, onPress }: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={[styles.header, !isTextLarge && styles.inlineHeader]}>
        <Text variant="heading" numberOfLines={isTextLarge ? 4 : 2} style={!isTextLarge && styles.title}>
          {title}
        </Text>
        {hours}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, justifyContent: 'center', gap: 2, paddingVertical: SPACING.md },
  header: { alignItems: 'flex-start' },
  inlineHeader: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});
