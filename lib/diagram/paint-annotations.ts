import type { Annotation, Label } from './annotations/annotation';
import { getHeadingDegrees } from './geometry';
import { getBoxCorners } from './oriented-box';
import { formatPill, formatPolyline } from './path-data';
import type { Scene, ScenePath, SceneText, TextStyle } from './scene';

export function convertLabelToText({ text, box }: Label, style: TextStyle, fontSize: number): SceneText {
  return { text, style, center: box.center, rotationDegrees: getHeadingDegrees(box.axis), fontSize };
}

function formatStrokes(annotations: Annotation[]): string {
  return annotations.flatMap(({ strokes }) => strokes.map(formatPolyline)).join('');
}

function formatLabelBoxes(annotations: Annotation[]): string {
  return annotations.map(({ label }) => (label ? formatPill(label.box) : '')).join('');
}

/** The extension lines, which are painted behind the shapes. */
export function paintExtensionLines(annotations: Annotation[]): ScenePath {
  const lines = annotations.flatMap(({ extensionLines = [] }) => extensionLines);
  return { style: 'extension', data: lines.map(formatPolyline).join('') };
}

export function paintAnnotations(
  annotations: Annotation[],
  fontSize: number,
  highlightId: string | undefined,
): Pick<Scene, 'paths' | 'texts' | 'targets'> {
  const isHighlighted = ({ id }: Annotation): boolean => id !== undefined && id === highlightId;
  const highlighted = annotations.filter(isHighlighted);
  const plain = annotations.filter((annotation) => !isHighlighted(annotation));
  return {
    paths: [
      { style: 'dimension', data: formatStrokes(plain) },
      { style: 'highlightLine', data: formatStrokes(highlighted) },
      { style: 'labelBackground', data: formatLabelBoxes(plain) },
      { style: 'pill', data: formatLabelBoxes(highlighted) },
    ],
    texts: annotations.flatMap((annotation) => {
      const style = isHighlighted(annotation) ? 'onAccent' : 'annotation';
      return annotation.label ? [convertLabelToText(annotation.label, style, fontSize)] : [];
    }),
    targets: annotations.flatMap(({ id, label }) =>
      id !== undefined && label ? [{ id, points: getBoxCorners(label.box), isClosed: true }] : [],
    ),
  };
}
