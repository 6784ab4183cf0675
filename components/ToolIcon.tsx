import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ACCENTS, RADII } from '@/constants/theme';
import type { Tool } from '@/constants/tools';

import { applyOpacity, useTheme } from './theme';

/** A tool's pictogram on a tile of its accent colour. */
export function ToolIcon({ tool }: { tool: Tool }): ReactElement {
  const color = ACCENTS[tool.accent][useTheme().scheme];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: applyOpacity(color, 0.12) }]}>
      <Svg width={32} height={32} viewBox="0 0 24 24">
        <Path
          d={tool.iconPath}
          fill="none"
          stroke={color}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.md + 2 },
});
