import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Drawing } from '@/lib/diagram/drawing';

import { COMPACT_FONT_SCALE, Text } from '../Text';
import { DotGrid } from './DotGrid';
import { useLabelScale } from './use-label-scale';
import type { Size } from './view-transform';
import { ZoomableDrawing, type SelectionProps } from './ZoomableDrawing';

export interface DrawingProps extends SelectionProps {
  drawing: Drawing | undefined;
  /** Shown while there is no drawing. */
  placeholder?: string;
}

/** Fills its parent with the drawing, or with the placeholder. */
export function DrawingViewport({
  drawing,
  placeholder,
  fontSize,
  ...props
}: DrawingProps & { fontSize: number; hasCornerButton: boolean }): ReactElement {
  const [size, setSize] = useState<Size>();
  const fontScale = useLabelScale();

  return (
    <View
      testID="diagram"
      accessible
      role={drawing && 'img'}
      aria-label={drawing && `${drawing.title}. ${drawing.summary}`}
      style={styles.viewport}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {drawing && size && size.width > 0 && (
        // The key resets the zoom when the size changes, since a view transform is relative to one size.
        <ZoomableDrawing
          key={`${size.width} ${size.height}`}
          drawing={drawing}
          fontSize={fontSize * fontScale}
          {...size}
          {...props}
        />
      )}
      {!drawing && size && <DotGrid {...size} />}
      {!drawing && (
        <Text
          variant="control"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.placeholder}
        >
          {placeholder}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  placeholder: { paddingHorizontal: SPACING.xl },
});
