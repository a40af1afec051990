/** Markup that is safe to embed. Only the `html` tag creates it from user text. */
export interface Html {
  readonly markup: string;
}

type Content = Html | string | number | false | null | undefined | readonly Content[];

function toMarkup(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object')
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'markup' in content ? content.markup : content.map(toMarkup).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(contents[index])).join('') };
}
