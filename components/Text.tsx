import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { FONTS } from '@/constants/theme';
import { preventLengthBreaks } from '@/lib/units/prevent-length-breaks';

import { useToneColor, type Tone } from './tone';

const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  value: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

/** Text in a control of fixed size, such as a key or a tab, grows no further than this. */
export const COMPACT_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(2);

/** Limits the text inside to `COMPACT_FONT_SCALE`: for a bar or a table, which cannot reflow. */
export function CompactText({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Multiplies the variant's size. */
  scale?: number;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'default',
  align,
  scale = 1,
  style,
  children,
  ...props
}: Props): ReactElement {
  const color = useToneColor(tone);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const scaledSize = scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...props}
      style={[styles.text, TEXT_STYLES[variant], scaledSize, { color, textAlign: align }, style]}
    >
      {typeof children === 'string' ? preventLengthBreaks(children) : children}
    </NativeText>
  );
});

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
