import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Bold text at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row without a `value` shows. Must not hold a control. */
  trailing?: ReactNode;
  /** A control after the row, outside its touch target. */
  action?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  action,
  tone,
  onPress,
}: Props): ReactElement {
  const hasChevron = onPress !== undefined && value === undefined && trailing === undefined && !action;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      {leading}
      <View style={styles.text}>
        <Text variant="heading" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text variant="value" tone={tone} align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={20} tone="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%' },
});
