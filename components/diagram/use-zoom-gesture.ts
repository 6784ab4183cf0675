import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture, type TapGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FITTED_VIEW, type ViewTransform } from '@/lib/diagram/scene';

import { panView, zoomView } from './view-transform';

interface ZoomGesture {
  pinchAndPan: ComposedGesture;
  doubleTap: TapGesture;
  /** Follows the fingers on the UI thread. */
  liveView: SharedValue<ViewTransform>;
  /** Where the last gesture ended. The scene is laid out for this view. */
  settledView: ViewTransform;
}

/** A smaller zoom looks fitted but would still capture drags, so it snaps back. */
const MIN_SETTLED_ZOOM = 1.1;
const DOUBLE_TAP_ZOOM = 3;
const DOUBLE_TAP_DELAY_MS = 250;
const ANIMATION_DURATION_MS = 200;
/** A gloved finger rolls as it taps. */
export const TAP_SLOP = 12;

export function useZoomGesture(width: number, height: number): ZoomGesture {
  const liveView = useSharedValue(FITTED_VIEW);
  const [settledView, setSettledView] = useState(FITTED_VIEW);
  const isZoomed = settledView.zoom > 1;

  const gestures = useMemo(() => {
    const size = { width, height };
    const settleView = (): void => {
      'worklet';
      if (liveView.get().zoom < MIN_SETTLED_ZOOM) liveView.set(FITTED_VIEW);
      scheduleOnRN(setSettledView, liveView.get());
    };

    const pinch = Gesture.Pinch()
      .withTestId('diagram-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        liveView.set(zoomView(liveView.get(), scaleChange, { x: focalX, y: focalY }, size));
      })
      .onEnd(settleView);

    // Disabled until zoomed, so that a drag on a fitted drawing scrolls the page.
    const pan = Gesture.Pan()
      .withTestId('diagram-pan')
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        liveView.set(panView(liveView.get(), changeX, changeY, size));
      })
      .onEnd(settleView);

    const doubleTap = Gesture.Tap()
      .withTestId('diagram-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(2 * TAP_SLOP)
      .onEnd(({ x, y }, isSuccess) => {
        if (!isSuccess) return;
        const target = isZoomed ? FITTED_VIEW : zoomView(FITTED_VIEW, DOUBLE_TAP_ZOOM, { x, y }, size);
        // `withTiming` jumps straight to the target when the system asks for reduced motion.
        liveView.set(withTiming({ ...target }, { duration: ANIMATION_DURATION_MS }));
        scheduleOnRN(setSettledView, target);
      });

    return { pinchAndPan: Gesture.Simultaneous(pinch, pan), doubleTap };
  }, [width, height, isZoomed, liveView]);

  return { ...gestures, liveView, settledView };
}
