import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { useToneColor, type Tone } from './tone';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative icon: the control around it carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'default', color }: Props): ReactElement {
  const toneColor = useToneColor(tone);
  return <Ionicons name={name} size={size} color={color ?? toneColor} aria-hidden />;
});
