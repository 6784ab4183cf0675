import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { RADII } from '@/constants/theme';
import { useUnits } from '@/features/preferences/use-units';
import type { CutListPart } from '@/lib/calculators/cut-list';
import { getDiagramColors, getPartStyle } from '@/lib/diagram/styles';

import { describePart, getPartLetter, getPartName } from '../cut-list-names';

interface Props {
  part: CutListPart;
  index: number;
  onPress?: () => void;
}

/** A part in one line, with the letter and colour that it has on the drawing. */
export function PartRow({ part, index, onPress }: Props): ReactElement {
  const { scheme, accent } = useTheme();
  const backgroundColor = getDiagramColors(scheme, accent)[getPartStyle(index)];
  return (
    <ListRow
      title={getPartName(part, index)}
      subtitle={describePart(part, useUnits())}
      value={`× ${Number.isNaN(part.quantity) ? '?' : part.quantity}`}
      leading={
        <View style={[styles.tile, { backgroundColor }]}>
          <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {getPartLetter(index)}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.md },
});
