const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\n': '<br>',
};

/** Plain text as HTML, with its line breaks kept. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"\n]/g, (character) => ENTITIES[character] ?? '');
}
