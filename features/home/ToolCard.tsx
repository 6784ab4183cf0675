import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { ToolIcon } from '@/components/ToolIcon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import type { Tool } from '@/constants/tools';
import { useGate } from '@/features/entitlement/use-gate';

export function ToolCard({ tool }: { tool: Tool }): ReactElement {
  const { isAllowed, requireAccess } = useGate();
  const action = { type: 'openTool', toolId: tool.id } as const;
  const isLocked = !isAllowed(action);
  return (
    <Touchable
      aria-label={isLocked ? `${tool.name}, needs Pro` : tool.name}
      accessibilityHint={tool.description}
      onPress={() => requireAccess(action) && router.navigate(tool.route)}
      style={styles.fill}
    >
      <Card style={[styles.fill, styles.card]}>
        <View style={styles.iconRow}>
          <ToolIcon tool={tool} />
          {isLocked && <ProBadge />}
        </View>
        <Text variant="heading">{tool.name}</Text>
        <Text variant="caption" tone="muted">
          {tool.description}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { gap: 0, padding: SPACING.md },
  iconRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
});
