import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  /** Clockwise, and a multiple of 90. */
  rotationDegrees: number;
  children: ReactNode;
}

/** Fills its parent with rotated content. A quarter turn swaps the content's width and height. */
export function RotatedPanel({ rotationDegrees, children }: Props): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const size = rotationDegrees % 180 === 0 ? styles.unswapped : { width: height, height: width };
  return (
    <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <View style={[styles.content, size, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { position: 'absolute' },
  unswapped: { width: '100%', height: '100%' },
});
