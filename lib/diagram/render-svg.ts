import { FONTS } from '@/constants/theme';
import { escapeMarkup } from '@/lib/escape-markup';

import type { Scene } from './scene';
import { type DiagramColors, resolvePath, resolveText } from './styles';

function formatAttributes(attributes: object): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const svgName = name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
      return `${svgName}="${escapeMarkup(String(value))}"`;
    })
    .join(' ');
}

/**
 * The scene as an SVG element, for documents. Labels are measured in Space Grotesk SemiBold, so the
 * document should declare that font face under the family name `FONTS.semibold`.
 */
export function renderSvg(scene: Scene, colors: DiagramColors): string {
  const { width, height } = scene;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`,
    ` role="img" font-family="${FONTS.semibold}, sans-serif">`,
    `<title>${escapeMarkup(scene.title)}</title><desc>${escapeMarkup(scene.summary)}</desc>`,
    ...scene.paths.map((path) => `<path ${formatAttributes(resolvePath(path, colors))}/>`),
    ...scene.texts.map(
      (text) => `<text ${formatAttributes(resolveText(text, colors))}>${escapeMarkup(text.text)}</text>`,
    ),
    '</svg>',
  ].join('');
}
