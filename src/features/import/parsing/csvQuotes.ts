/**
 * Rewrites two kinds of cell that Papa Parse misreads as RFC 4180 cells: a
 * quoted cell after a space, and an unquoted cell that starts with a quoted
 * word, such as `"The" Pub`.
 */
export function normalizeQuotes(text: string, delimiter: string): string {
  const cellsWithLeadingQuote = new RegExp(
    `(^|[${delimiter}]) *((?:"[^"]*")+)([^${delimiter}\\n]*)`,
    'gm',
  );
  return text.replace(
    cellsWithLeadingQuote,
    (match, prefix: string, quotedText: string, trailingText: string) => {
      if (trailingText.trim() === '') {
        return prefix + quotedText;
      }
      const isUnbalanced =
        quotedText.includes(delimiter) || quotedText.includes('\n');
      return isUnbalanced
        ? match
        : `${prefix}"${(quotedText + trailingText).replaceAll('"', '""')}"`;
    },
  );
}
