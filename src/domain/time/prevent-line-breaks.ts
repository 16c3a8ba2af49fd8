/** Replaces the spaces of a time or a duration, so that "12:30 AM" wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
