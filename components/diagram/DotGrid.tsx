import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createGridPath } from '@/lib/diagram/path-data';

import { SceneView } from './SceneView';
import type { Size } from './view-transform';

/** A layer of its own, so that a change to the drawing does not repaint the dots. */
export function DotGrid({ width, height }: Size): ReactElement {
  const paths = useMemo(() => [createGridPath(width, height)], [width, height]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <SceneView width={width} height={height} paths={paths} />
    </View>
  );
}
