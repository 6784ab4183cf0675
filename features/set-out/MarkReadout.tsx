import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/use-announcement';

import { fitMark, FRACTION_SCALE } from './fit-mark';

const LINE_HEIGHT_RATIO = 1.12;

interface Props {
  text: string;
  width: number;
  maxFontSize: number;
}

/** The mark, as large as `width` allows. Its height does not depend on `text`, so nothing below it moves. */
export function MarkReadout({ text, width, maxFontSize }: Props): ReactElement {
  const { wholeText, fractionText, fontSize } = fitMark(text, width, maxFontSize);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  useAnnouncement(text);
  return (
    <View style={[styles.box, { height: maxFontSize * LINE_HEIGHT_RATIO }]}>
      <Text
        variant="display"
        align="center"
        role="heading"
        allowFontScaling={false}
        style={{ fontSize, lineHeight, letterSpacing: fontSize * -0.02 }}
      >
        {wholeText}
        {fractionText !== '' && (
          <Text
            variant="display"
            allowFontScaling={false}
            style={{ fontSize: fontSize * FRACTION_SCALE, lineHeight }}
          >
            {fractionText}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { justifyContent: 'center' } });
