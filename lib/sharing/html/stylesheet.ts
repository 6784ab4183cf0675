import { COLORS, FONTS } from '@/constants/theme';
import type { Paper } from '@/lib/services/document-services';

/** The bytes of each TrueType file, as base64. */
export interface EmbeddedFonts {
  regular: string;
  semibold: string;
}

const { text, textSecondary, textMuted, border, borderStrong, warning, success } = COLORS.light;
const REGULAR = `${FONTS.regular}, sans-serif`;
const SEMIBOLD = `${FONTS.semibold}, sans-serif`;

/** `swap` keeps the text visible if the web view prints before it has decoded the font. */
function renderFontFace(family: string, base64: string): string {
  return `@font-face { font-family: ${family}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/** Escapes every character, so that `content` can end neither the string nor the style element. */
function quoteCssString(content: string): string {
  return `"${Array.from(content, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;
}

/** Widths are relative, because iOS scales a page's CSS pixels differently from Android. */
const RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; font-weight: normal; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${text}; font: 13px/1.35 ${REGULAR}; font-variant-numeric: tabular-nums; overflow-wrap: break-word; }
@media screen { body { max-width: 760px; margin: 32px auto; padding: 0 16px; } }
h1, h2, h3, th, dt, dd, .value, .headline, .total, .brand, .label { font-family: ${SEMIBOLD}; }
th, dt, .label { color: ${textMuted}; font-size: 10px; letter-spacing: 0.06em; text-transform: uppercase; }

.masthead { display: flex; align-items: center; justify-content: space-between; }
.brand { display: flex; align-items: center; font-size: 15px; }
.brand svg { margin-right: 7px; }
h1 { margin-top: 12px; padding-bottom: 8px; border-bottom: 2px solid ${text}; font-size: 27px; line-height: 1.15; }
dl { display: flex; flex-wrap: wrap; }
.details { padding-bottom: 8px; border-bottom: 1px solid ${borderStrong}; }
.details div { max-width: 100%; padding: 8px 22px 0 0; }

h2 { padding-bottom: 6px; border-bottom: 2px solid var(--accent); font-size: 21px; line-height: 1.2; }
h3 { margin-bottom: 4px; color: var(--accent); font-size: 15px; }
.new-page { break-before: page; page-break-before: always; }
@media screen { .new-page { margin-top: 48px; } }
.block, tbody { break-inside: avoid; page-break-inside: avoid; }
.block { padding-top: 16px; }
.paragraph { padding-top: 16px; }
.paragraph h3 { break-after: avoid; }
.paragraph p, td { white-space: pre-line; }

.summary { display: flex; flex-wrap: wrap; align-items: flex-end; justify-content: space-between; }
.headline { color: var(--accent); font-size: 24px; line-height: 1.2; }
.stats div { margin: 4px 0 0 14px; padding-left: 10px; border-left: 1px solid ${borderStrong}; }
.stats dd { font-size: 17px; }
.notice { margin-top: 10px; padding: 3px 10px; border-left: 3px solid; color: ${textSecondary}; break-inside: avoid; }
.warning { color: ${warning}; font-family: ${SEMIBOLD}; }
.success { color: ${success}; }
.drawing svg { display: block; width: 100%; height: auto; border: 1px solid ${borderStrong}; border-radius: 6px; }

.table-title { display: flex; align-items: baseline; justify-content: space-between; }
.table-title .label { max-width: 50%; text-align: right; }
.note { margin-bottom: 6px; color: ${textSecondary}; font-size: 12px; }
.panels { display: flex; }
.panels > div { flex: 1; min-width: 0; }
.panels > div + div { margin-left: 28px; }
table { width: 100%; border-top: 1px solid ${text}; border-collapse: collapse; }
thead, tbody { border-bottom: 1px solid ${border}; }
thead { border-color: ${borderStrong}; }
th, td { padding: 2.5px 0; vertical-align: baseline; }
.text { padding-right: 12px; text-align: left; overflow-wrap: anywhere; }
.pairs .text { min-width: 9em; }
.value { padding-left: 8px; text-align: right; }
.text-columns-1 .value { white-space: nowrap; }
.text-columns-2 .text:first-child { width: 19%; }
.text-columns-2 .value { width: 9%; }
.text-columns-2 .value:nth-child(3) { width: 23%; }
.detail { color: ${textMuted}; font-size: 11px; }
.text .detail { margin-left: 10px; }
.second-line { padding: 0 0 3px; line-height: 1; overflow-wrap: anywhere; }
.checkbox { width: 20px; }
.checkbox span { display: inline-block; width: 10px; height: 10px; border: 1px solid ${textMuted}; border-radius: 2px; }
.total { display: flex; justify-content: space-between; padding-top: 4px; border-top: 1px solid ${text}; }
`;

/** Only Chromium prints the footer of `footerText` and page numbers. WebKit ignores page-margin boxes. */
export function renderStylesheet(paper: Paper, fonts: EmbeddedFonts, footerText: string): string {
  const footerStyle = `color: ${textMuted}; font: 10px ${REGULAR};`;
  return [
    renderFontFace(FONTS.regular, fonts.regular),
    renderFontFace(FONTS.semibold, fonts.semibold),
    `@page { size: ${paper.widthPt}pt ${paper.heightPt}pt; margin: ${paper.marginPt}pt;`,
    `@bottom-left { ${footerStyle} content: ${quoteCssString(footerText)}; }`,
    `@bottom-right { ${footerStyle} content: "Page " counter(page) " of " counter(pages); } }`,
    RULES,
  ].join('\n');
}
