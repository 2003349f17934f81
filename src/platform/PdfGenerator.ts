/** In integer points. */
export interface PageLayout {
  width: number;
  height: number;
  /** Repeats the HTML's `@page` margin for iOS, which ignores that rule. */
  margin: number;
}

export interface PdfGenerator {
  /** Resolves the path of a non-empty temporary PDF that the caller deletes. */
  generatePdf(html: string, layout: PageLayout): Promise<string>;
}
