import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/GradientCard';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { SPACING } from '@/constants/theme';

interface Props {
  label: string;
  /** The main text. */
  children: ReactNode;
  /** Sets the main text smaller, for a name or a long figure. */
  isCompact?: boolean;
  /** Follows the main text. */
  icon?: IconName;
  caption?: ReactNode;
  /** The Start or Stop button. */
  button: ReactElement;
  onPress?: () => void;
}

export function TimerCard({
  label,
  children,
  isCompact,
  icon,
  caption,
  button,
  onPress,
}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      <Text variant="label" tone="onGradient" numberOfLines={2}>
        {label}
      </Text>
      <View style={styles.mainRow}>
        <Text
          variant={isCompact ? 'title' : 'display'}
          tone="onGradient"
          numberOfLines={2}
          style={styles.main}
        >
          {children}
        </Text>
        {icon && <Icon name={icon} size={20} tone="onGradient" />}
      </View>
      {caption ? (
        <Text variant="control" tone="onGradient">
          {caption}
        </Text>
      ) : null}
    </>
  );
  return (
    <GradientCard style={isTextLarge ? styles.stackedCard : styles.card}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.text}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.text}>{content}</View>
      )}
      {button}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedCard: { gap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 2 },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  main: { flexShrink: 1 },
});
