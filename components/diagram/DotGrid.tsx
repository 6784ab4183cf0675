import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createGridPath } from '@/lib/diagram/path-data';

import { SceneView } from './SceneView';
import type { Size } from './view-transform';

/** A layer of its own, so that a change to the drawing does not repaint the dots. */
export const DotGrid = memo(function DotGrid({ width, height }: Size): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <SceneView width={width} height={height} paths={[createGridPath(width, height)]} />
    </View>
  );
});
