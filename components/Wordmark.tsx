import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO_PATH } from '@/constants/logo';
import { ACCENTS, COLOR_ON_GRADIENT } from '@/constants/theme';

import { Text } from './Text';

/** The logo, `size` points square, and the app's name. */
export function Wordmark({ size = 40 }: { size?: number }): ReactElement {
  const nameStyle = { fontSize: size * 0.56, lineHeight: size * 0.75 };
  return (
    <View accessible role="heading" aria-label="Storypole" style={[styles.row, { gap: size / 4 }]}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Rect width={24} height={24} rx={7} fill={ACCENTS.brand.light} />
        <Path d={LOGO_PATH} stroke={COLOR_ON_GRADIENT} strokeWidth={1.5} strokeLinecap="round" fill="none" />
      </Svg>
      <Text variant="display" allowFontScaling={false} style={nameStyle}>
        Story
        <Text variant="display" tone="accent" allowFontScaling={false} style={nameStyle}>
          pole
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
