import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Diagram } from '@/components/diagram/Diagram';
import { IconButton } from '@/components/IconButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { useAnnouncement } from '@/components/use-announcement';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/features/services/services-context';

import type { DrawingBuilder } from './calculator-definition';

function PageNumber({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <Text
      variant="heading"
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.pageNumber}
    >
      {text}
    </Text>
  );
}

interface Props {
  /** Empty while there is no result. */
  drawings: readonly DrawingBuilder[];
  isLocked: boolean;
  index: number;
  height: number;
  highlightId: string | undefined;
  /** Shows the paging buttons. */
  pageName: string | undefined;
  onChangeIndex: (index: number) => void;
  onSelect: (id: string | undefined) => void;
}

export function DrawingPanel(props: Props): ReactElement {
  const { drawings, height, highlightId, pageName, onChangeIndex, onSelect } = props;
  const { orientation } = useServices();
  const index = Math.min(props.index, drawings.length - 1);
  const buildDrawing = drawings[index];
  const drawing = useMemo(() => buildDrawing?.(highlightId), [buildDrawing, highlightId]);

  function setRotationAllowed(isAllowed: boolean): void {
    // A tablet in split view refuses an orientation lock, and the drawing works without one.
    orientation.setRotationAllowed(isAllowed).catch(() => undefined);
  }

  return (
    <View style={styles.panel}>
      <Diagram
        drawing={drawing}
        height={height}
        highlightId={highlightId}
        placeholder={props.isLocked ? 'This drawing needs Pro.' : 'The drawing appears with the result.'}
        onSelect={onSelect}
        onFullScreenChange={setRotationAllowed}
      />
      {pageName !== undefined && drawings.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={`Previous ${pageName.toLowerCase()}`}
            isDisabled={index === 0}
            onPress={() => onChangeIndex(index - 1)}
          />
          <PageNumber text={`${pageName} ${index + 1} of ${drawings.length}`} />
          <IconButton
            icon="chevron-forward"
            label={`Next ${pageName.toLowerCase()}`}
            isDisabled={index === drawings.length - 1}
            onPress={() => onChangeIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pageNumber: { flex: 1 },
  panel: { gap: SPACING.sm },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
