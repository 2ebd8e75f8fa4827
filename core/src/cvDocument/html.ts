const BULLET_PREFIX = /^[-–*•]\s+/;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** An element with escaped `text`, isolated in its own writing direction. Empty text renders nothing. */
export function renderText(tag: string, className: string, text: string | null): string {
  return text ? `<${tag} class="${className}"><bdi>${escapeHtml(text)}</bdi></${tag}>` : '';
}

/** One paragraph for each line of `text`. A line that starts with a dash, asterisk or bullet gets a hanging indent. */
export function renderLines(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line) => {
      const className = BULLET_PREFIX.test(line) ? 'line bullet' : 'line';
      return `<p class="${className}" dir="auto">${escapeHtml(line.replace(BULLET_PREFIX, ''))}</p>`;
    })
    .join('');
}
