import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayedReading } from '@/lib/level/describe-reading';

import { Bullseye } from './Bullseye';
import { Tube, TUBE_ASPECT_RATIO } from './Tube';
import type { BubbleOffset } from './use-level';

interface Props {
  reading: DisplayedReading;
  bubbleOffset: BubbleOffset;
}

/** The bullseye or the tube, as large as the remaining space allows. */
export function Vial({ reading: { pose, isLevel }, bubbleOffset }: Props): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const vialProps = { bubbleOffset, isLevel };
  return (
    <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {pose === 'flat' ? (
        <Bullseye {...vialProps} size={Math.min(width, height)} />
      ) : (
        <Tube {...vialProps} size={Math.min(width, height * TUBE_ASPECT_RATIO)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
