/**
 * A note holds no tables, and an editor would run a pasted table's cells together. These patterns
 * and their replacements, applied in order to pasted HTML, give each row a line with bars between
 * its cells. They are text, because the phone has to hand them to the page that holds its editor.
 */
export const PASTED_TABLE_RULES: [pattern: string, replacement: string][] = [
  // A cell that ends with a paragraph or a list has a line of its own, and needs no bar.
  [String.raw`(</(?:p|div|ul|ol|h\d)>)\s*</t[dh]>`, '$1'],
  [String.raw`</t[dh]>\s*(?=<t[dh][\s>])`, ' | '],
  [String.raw`<(/?)(?:table|caption|tr)(?=[\s>])`, '<$1div']
]

export function tablesAsLines(pastedHtml: string): string {
  let html = pastedHtml
  for (const [pattern, replacement] of PASTED_TABLE_RULES) {
    html = html.replace(new RegExp(pattern, 'gi'), replacement)
  }
  return html
}
