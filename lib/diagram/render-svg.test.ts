import { createDrawing } from '@/test/diagram/sample-drawings';

import type { Drawing } from './drawing';
import { layoutDrawing } from './layout-drawing';
import { renderSvg } from './render-svg';
import { getDiagramColors } from './styles';

const colors = getDiagramColors('light', '#4F46E5');

function renderDrawing(drawing: Drawing) {
  return renderSvg(layoutDrawing(drawing, { width: 600, height: 300 }), colors);
}

it('paints a style with the colours of the theme', () => {
  expect(renderDrawing(createDrawing({}))).toContain(
    `fill="${colors.timber}" stroke="${colors.timberEdge}" stroke-width="1"`,
  );
});

it.each(['title', 'summary', 'caption'])('escapes the %s', (field) => {
  const svg = renderDrawing(createDrawing({ [field]: '<b>Top & "side"' }));
  expect(svg).toContain('>&#60;b&#62;Top &#38; &#34;side&#34;<');
});
