/** Markup that is safe to emit. Only the `markup` tag creates it. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;
export type HtmlChild = Html | string | number | false | undefined | readonly HtmlChild[];

const escapeText = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function serializeChild(child: HtmlChild): string {
  if (typeof child === 'string') return escapeText(child);
  // Numbers are coordinates and counts, for which two decimals suffice.
  if (typeof child === 'number') return `${Math.round(child * 100) / 100}`;
  if (child instanceof Markup) return child.source;
  return child ? child.map(serializeChild).join('') : '';
}

/** A template tag that escapes every interpolated string. `false` and `undefined` emit nothing. */
export function markup(literals: TemplateStringsArray, ...children: HtmlChild[]): Html {
  let source = literals[0] ?? '';
  for (let index = 0; index < children.length; index++) {
    source += serializeChild(children[index]) + literals[index + 1];
  }
  return new Markup(source);
}
