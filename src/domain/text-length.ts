/** Limits on text count code points, so that an emoji is one character. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Limits `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
