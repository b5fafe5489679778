import { BODY_FONT_SIZE } from './metrics';

/** A Latin word or one character, with the brackets, punctuation and marks that stay with it. */
const TOKEN_PATTERN =
  /[（「『【]?(?:[!-~]{1,12}|[^])(?:\u200D[^]|[\p{M}、。，．・）」』】！？ー]){0,3}/gu;

/** Returns an upper bound, in em, of the width of `text` in Noto Sans JP and Hiragino Sans. */
export function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if (character > '~')
      width += character.length > 1 || (character >= '\u2600' && character < '\u2C00') ? 1.4 : 1;
    else if (' .,:/()'.includes(character)) width += 0.45;
    else if (character >= '0' && character <= '9') width += 0.66;
    else width += 'MWmw@%&'.includes(character) ? 1.1 : 0.82;
  }
  return width;
}

function wrapParagraph(paragraph: string, maxWidth: number): string[] {
  if (estimateWidth(paragraph) <= maxWidth) return [paragraph];
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  const tokens = (paragraph.match(TOKEN_PATTERN) ?? []).flatMap((token) =>
    token.length > 1 && estimateWidth(token) > maxWidth ? [...token] : token,
  );
  for (const token of tokens) {
    const tokenWidth = estimateWidth(token);
    if (lineWidth + tokenWidth > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += token;
    lineWidth += tokenWidth;
  }
  return [...lines, line];
}

/** Breaks `text` into lines no wider than `width`. Consecutive blank lines become one. */
export function wrapText(text: string, width: number, fontSize = BODY_FONT_SIZE): string[] {
  const paragraphs = text
    .replaceAll('\t', ' ')
    .replace(/\n\s*\n/g, '\n\n')
    .split(/\r\n|[\n\r]/);
  return paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, width / fontSize));
}

/** Joins `items` into lines no wider than `width`, and breaks inside an item only if it is too wide. */
export function wrapItems(items: readonly string[], separator: string, width: number): string[] {
  const maxWidth = width / BODY_FONT_SIZE;
  const wholeText = items.join(separator);
  if (estimateWidth(wholeText) <= maxWidth) return [wholeText];

  const lines: string[] = [];
  for (const item of items) {
    const line = lines.pop();
    const joined = line === undefined ? item : line + separator + item;
    if (estimateWidth(joined + separator) <= maxWidth) lines.push(joined);
    else
      lines.push(
        ...(line === undefined ? [] : [line + separator.trim()]),
        ...wrapParagraph(item, maxWidth - estimateWidth(separator)),
      );
  }
  return lines;
}
