import { escapeMarkup } from '@/lib/escape-markup';
import { preventLengthBreaks } from '@/lib/units/prevent-length-breaks';

/** An element around markup that is already escaped. */
export function renderElement(tagName: string, className: string, children: readonly string[]): string {
  const attribute = className ? ` class="${className}"` : '';
  return `<${tagName}${attribute}>${children.join('')}</${tagName}>`;
}

/** An element around plain `text`. Every user's text reaches the page through it. Undefined renders nothing. */
export function renderTextElement(tagName: string, className: string, text: string | undefined): string {
  return text === undefined
    ? ''
    : renderElement(tagName, className, [escapeMarkup(preventLengthBreaks(text))]);
}
