import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_FONT_SIZE } from '@/lib/diagram/layout-drawing';
import { simplifyDrawing } from '@/lib/diagram/simplify-drawing';

import { Card } from '../Card';
import { CornerButton } from './CornerButton';
import { DrawingViewport, type DrawingProps } from './DrawingViewport';
import { FullScreenDiagram } from './FullScreenDiagram';
import { useLabelScale } from './use-label-scale';

interface Props extends DrawingProps {
  height: number;
  /** Lets the caller unlock the screen's orientation while the drawing fills the screen. */
  onFullScreenChange?: (isFullScreen: boolean) => void;
}

/** A lower card has no expand button and labels only the highlighted part, to leave space for the shapes. */
const MIN_DETAILED_HEIGHT = 140;

/** A card with a scale drawing that can be zoomed, tapped and expanded to full screen. */
export function Diagram({ height, onFullScreenChange, ...drawingProps }: Props): ReactElement {
  const [isFullScreen, setIsFullScreen] = useState(false);
  const { drawing, highlightId } = drawingProps;
  const isDetailed = height >= MIN_DETAILED_HEIGHT * useLabelScale();
  const cardDrawing = useMemo(
    () => (drawing && !isDetailed ? simplifyDrawing(drawing, highlightId) : drawing),
    [drawing, isDetailed, highlightId],
  );
  return (
    <Card style={[styles.card, { height }]}>
      <DrawingViewport
        {...drawingProps}
        drawing={cardDrawing}
        fontSize={MIN_FONT_SIZE}
        hasCornerButton={isDetailed}
      />
      {drawing && isDetailed && (
        <CornerButton icon="expand-outline" label="Expand drawing" onPress={() => setIsFullScreen(true)} />
      )}
      {isFullScreen && (
        <FullScreenDiagram
          {...drawingProps}
          onClose={() => setIsFullScreen(false)}
          onFullScreenChange={onFullScreenChange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, gap: 0, overflow: 'hidden' } });
