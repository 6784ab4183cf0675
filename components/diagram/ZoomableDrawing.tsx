import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Drawing } from '@/lib/diagram/drawing';
import { findTargetId } from '@/lib/diagram/hit-test';
import { layoutDrawing } from '@/lib/diagram/layout-drawing';
import type { PathStyle } from '@/lib/diagram/scene';

import { createStylesHook } from '../theme';
import { DotGrid } from './DotGrid';
import { SceneView } from './SceneView';
import { TAP_SLOP, useZoomGesture } from './use-zoom-gesture';
import { getTransformStyle, invertView, type Size } from './view-transform';

export interface SelectionProps {
  /** The id of the dimension, shape or callout to highlight. */
  highlightId?: string;
  /** Receives the id nearest to a tap, or undefined for a tap on empty space. */
  onSelect?: (id: string | undefined) => void;
}

interface Props extends Size, SelectionProps {
  drawing: Drawing;
  fontSize: number;
  hasCornerButton: boolean;
}

const ANNOTATION_STYLES = new Set<PathStyle>([
  'extension',
  'dimension',
  'highlightLine',
  'labelBackground',
  'pill',
]);

/**
 * The outer layer follows a gesture on the UI thread. The inner layer holds the scene laid out for the
 * settled view, under the inverse of that view. At rest the two transforms cancel, so the scene is
 * sharp, and a new scene arrives in the same commit as its inverse, so it does not jump.
 */
export function ZoomableDrawing({
  drawing,
  width,
  height,
  fontSize,
  hasCornerButton,
  highlightId,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const { pinchAndPan, doubleTap, liveView, settledView } = useZoomGesture(width, height);
  const isZoomed = settledView.zoom > 1;
  const liveStyle = useAnimatedStyle(() => getTransformStyle(liveView.get()));

  const options = useMemo(
    () => ({ width, height, fontSize, hasCornerButton, highlightId }),
    [width, height, fontSize, hasCornerButton, highlightId],
  );
  const fittedScene = useMemo(() => layoutDrawing(drawing, options), [drawing, options]);
  const scene = useMemo(
    () => (isZoomed ? layoutDrawing(drawing, { ...options, view: settledView }) : fittedScene),
    [drawing, options, isZoomed, settledView, fittedScene],
  );
  const backdropPaths = useMemo(
    () => fittedScene.paths.filter(({ style }) => !ANNOTATION_STYLES.has(style)),
    [fittedScene],
  );

  const tap = Gesture.Tap()
    .withTestId('diagram-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) onSelect?.(findTargetId(scene, { x, y }));
    });

  return (
    <GestureDetector
      gesture={Gesture.Race(pinchAndPan, Gesture.Exclusive(doubleTap, tap))}
      touchAction={isZoomed ? 'none' : 'pan-y'}
    >
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <Animated.View style={[styles.layer, liveStyle]}>
          {/* Shows the parts that a gesture brings into view, until the next layout. */}
          {isZoomed && <SceneView width={width} height={height} paths={backdropPaths} />}
          <View style={[styles.layer, styles.opaque, getTransformStyle(invertView(settledView))]}>
            <DotGrid width={width} height={height} />
            <View>
              <SceneView width={width} height={height} paths={scene.paths} texts={scene.texts} />
            </View>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'top left', pointerEvents: 'none' },
  opaque: { backgroundColor: colors.card },
}));
