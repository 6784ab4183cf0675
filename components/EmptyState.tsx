import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { applyOpacity, createStylesHook } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** For use inside a card or a sheet. */
  isCompact?: boolean;
}

/** Stands in for content that is empty, locked or failed to load. */
export function EmptyState({ icon, title, hint, action, isCompact = false }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View style={styles.outerRing}>
        <View style={[styles.innerRing, isCompact && styles.compactRing]}>
          <Icon name={icon} size={isCompact ? 24 : 34} tone="accent" />
        </View>
      </View>
      <Text variant={isCompact ? 'heading' : 'title'} align="center" role="heading">
        {title}
      </Text>
      <Text variant={isCompact ? 'caption' : 'body'} tone="muted" align="center" style={styles.hint}>
        {hint}
      </Text>
      {action && <Button {...action} variant={isCompact ? 'tinted' : 'primary'} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ accent }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  compact: { flexGrow: 0, gap: SPACING.xs, paddingVertical: SPACING.lg },
  outerRing: {
    marginBottom: SPACING.sm,
    padding: 10,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(accent, 0.07),
  },
  innerRing: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: applyOpacity(accent, 0.28),
    backgroundColor: applyOpacity(accent, 0.1),
  },
  compactRing: { width: 48, height: 48 },
  hint: { width: '100%', maxWidth: 320 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
}));
