import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ToolIcon } from '@/components/ToolIcon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import type { Tool } from '@/constants/tools';
import { useGate } from '@/features/entitlement/use-gate';

export type ToolCardSize = 'small' | 'regular' | 'large';

export function ToolCard({ tool, size }: { tool: Tool; size: ToolCardSize }): ReactElement {
  const { isAllowed, requireAccess } = useGate();
  const action = { type: 'openTool', toolId: tool.id } as const;
  const isLocked = !isAllowed(action);
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={isLocked ? `${tool.name}, needs Pro` : tool.name}
      accessibilityHint={tool.description}
      onPress={() => requireAccess(action) && router.navigate(tool.route)}
      style={styles.fill}
    >
      <Card style={[styles.fill, styles.card, isLarge && styles.largeCard]}>
        <View style={[styles.iconRow, isLarge && styles.largeIconRow]}>
          <ToolIcon tool={tool} />
          {isLocked && (size === 'small' ? <Icon name="lock-closed" size={18} tone="muted" /> : <ProBadge />)}
        </View>
        <Text variant={isLarge ? 'value' : 'heading'}>{tool.name}</Text>
        <Text variant={isLarge ? 'body' : 'caption'} tone="muted">
          {tool.description}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { gap: 0, padding: SPACING.md },
  largeCard: { gap: 2, padding: SPACING.xl },
  iconRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
  largeIconRow: { marginBottom: SPACING.xl },
});
