import { LOGO_PATH } from '@/constants/logo';
import { ACCENTS, COLOR_ON_GRADIENT } from '@/constants/theme';
import type { Drawing } from '@/lib/diagram/drawing';
import { clamp } from '@/lib/diagram/geometry';
import { layoutDrawing } from '@/lib/diagram/layout-drawing';
import { renderSvg } from '@/lib/diagram/render-svg';
import { Silhouette } from '@/lib/diagram/silhouette';
import { getDiagramColors } from '@/lib/diagram/styles';
import type { LabelledValue } from '@/lib/reports/report';
import type { Paper } from '@/lib/services/document-services';

import type { DocumentBlock, DocumentSection, SharedDocument } from '../document';
import { renderElement, renderTextElement } from './element';
import { renderTable } from './render-table';
import { renderStylesheet, type EmbeddedFonts } from './stylesheet';

const DRAWING_WIDTH = 690;
const MIN_DRAWING_HEIGHT = 150;
const MAX_DRAWING_HEIGHT = 280;
/** The height that dimension lines and the caption add to a drawing's shapes. */
const ANNOTATION_HEIGHT = 110;

const LOGO = `<svg width="22" height="22" viewBox="0 0 24 24" aria-hidden="true">
<rect width="24" height="24" rx="6" fill="${ACCENTS.brand.light}"/>
<path d="${LOGO_PATH}" fill="none" stroke="${COLOR_ON_GRADIENT}" stroke-width="1.7" stroke-linecap="round"/></svg>`;

function renderValues(className: string, values: readonly LabelledValue[]): string {
  const items = values.map(({ label, value }) =>
    renderElement('div', '', [renderTextElement('dt', '', label), renderTextElement('dd', '', value)]),
  );
  return renderElement('dl', className, items);
}

function renderDrawing(drawing: Drawing, accentColor: string): string {
  const { minX, minY, maxX, maxY } = new Silhouette(drawing.shapes).bounds;
  const shapeHeight = (DRAWING_WIDTH * (maxY - minY)) / (maxX - minX) || 0;
  const height = Math.round(clamp(shapeHeight + ANNOTATION_HEIGHT, MIN_DRAWING_HEIGHT, MAX_DRAWING_HEIGHT));
  const scene = layoutDrawing(drawing, { width: DRAWING_WIDTH, height, hasCornerButton: false });
  return renderElement('div', 'block drawing', [renderSvg(scene, getDiagramColors('light', accentColor))]);
}

function renderBlock(block: DocumentBlock, { title, accent }: DocumentSection): string {
  switch (block.type) {
    case 'summary':
      return renderElement('div', 'block summary', [
        renderElement('div', '', [
          renderTextElement('p', 'label', block.caption),
          renderTextElement('p', 'headline', block.headline),
        ]),
        renderValues('stats', block.stats),
      ]);
    case 'notice':
      return renderTextElement('p', `notice ${block.tone}`, block.message);
    case 'paragraph':
      return renderElement('div', 'paragraph', [
        renderTextElement('h3', '', block.title),
        renderTextElement('p', '', block.text),
      ]);
    case 'drawing':
      return renderDrawing(block.buildDrawing(), ACCENTS[accent].light);
    case 'table':
      return renderTable(block, title);
  }
}

function renderSection(section: DocumentSection): string {
  const { title, accent, blocks } = section;
  const content = blocks.map((block) => renderBlock(block, section)).join('');
  return `<section style="--accent: ${ACCENTS[accent].light}">${renderTextElement('h2', 'new-page', title)}${content}</section>`;
}

/** A self-contained page to print: it has no script and loads nothing. */
export function renderHtml(document: SharedDocument, paper: Paper, fonts: EmbeddedFonts): string {
  const { typeName, title, details, sections } = document;
  const fullTitle = `${title} · ${typeName}`;
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    renderTextElement('title', '', fullTitle),
    `<style>${renderStylesheet(paper, fonts, fullTitle)}</style></head><body>`,
    renderElement('header', '', [
      renderElement('div', 'masthead', [
        renderElement('div', 'brand', [LOGO, 'Storypole']),
        renderTextElement('p', 'label', typeName),
      ]),
      renderTextElement('h1', '', title),
      renderValues('details', details),
    ]),
    ...sections.map(renderSection),
    '</body></html>',
  ].join('');
}
