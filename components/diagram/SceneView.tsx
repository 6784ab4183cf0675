import { memo, type ReactElement } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import type { Scene } from '@/lib/diagram/scene';
import { getDiagramColors, resolvePath, resolveText } from '@/lib/diagram/styles';

import { useTheme } from '../theme';

type Props = Pick<Scene, 'width' | 'height' | 'paths'> & Partial<Pick<Scene, 'texts'>>;

/** Paints a scene. Index keys let each keystroke update the native nodes instead of replacing them. */
export const SceneView = memo(function SceneView({ width, height, paths, texts }: Props): ReactElement {
  const { scheme, accent } = useTheme();
  const colors = getDiagramColors(scheme, accent);
  return (
    <Svg width={width} height={height}>
      {paths.map((path, index) => (
        <Path key={index} {...resolvePath(path, colors)} />
      ))}
      {texts?.map((text, index) => (
        <SvgText key={index} fontFamily={FONTS.semibold} {...resolveText(text, colors)}>
          {text.text}
        </SvgText>
      ))}
    </Svg>
  );
});
