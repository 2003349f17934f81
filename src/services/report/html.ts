import escapeHtml from 'escape-html';

/** Markup in which all text is already escaped. */
export interface Html {
  markup: string;
}

/** false and null render nothing. */
export type HtmlContent =
  Html | string | number | false | null | readonly HtmlContent[];

function renderContent(content: HtmlContent | undefined): string {
  if (typeof content === 'string' || typeof content === 'number') {
    return escapeHtml(String(content));
  }
  if (!content) {
    return '';
  }
  return 'markup' in content
    ? content.markup
    : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated string. */
export function buildHtml(
  literals: TemplateStringsArray,
  ...contents: HtmlContent[]
): Html {
  return {
    markup: literals
      .map((literal, index) => literal + renderContent(contents[index]))
      .join(''),
  };
}

/** Keeps the line breaks of text and isolates its writing direction. */
export function renderUserText(text: string): Html {
  return buildHtml`<bdi>${text}</bdi>`;
}
