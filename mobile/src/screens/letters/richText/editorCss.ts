import type { Theme } from '../../../theme';
// The theme's index would add its React Native providers to the WebView's bundle.
import { opacity, radius, sizes, spacing } from '../../../theme/metrics';

export function buildEditorCss({ colors, fills, isDark }: Theme, fontSize: number): string {
  return `
.letter-editor {
  position: absolute; inset: 0; display: flex; flex-direction: column; overflow: hidden;
  border: 1px solid ${colors.border}; border-radius: ${radius.control}px;
  background: ${colors.surface}; color: ${colors.text}; color-scheme: ${isDark ? 'dark' : 'light'};
  -webkit-tap-highlight-color: transparent;
}
.letter-editor:focus-within { outline: 2px solid ${colors.accent}; outline-offset: -2px; }
.letter-editor.is-invalid { border-color: ${colors.red}; outline-color: ${colors.red}; }

.letter-toolbar {
  display: flex; justify-content: space-between; padding: 2px ${spacing.xs}px; border-bottom: 1px solid ${colors.border};
}
.letter-tool-group { display: flex; }
.letter-tool {
  display: grid; place-content: center; width: ${sizes.touchTarget}px; height: ${sizes.touchTarget}px; padding: 0;
  border: 3px solid transparent; border-radius: ${radius.tile}px; background: none padding-box; color: inherit;
}
.letter-tool:active { background-color: ${colors.field}; }
.letter-tool.is-active { background-color: ${fills.blue}; color: ${colors.blue}; }
.letter-tool.is-disabled { color: ${colors.muted}; opacity: ${opacity.disabled}; }
.letter-tool svg {
  width: 21px; height: 21px; fill: none;
  stroke: currentColor; stroke-width: 1.9; stroke-linecap: round; stroke-linejoin: round;
}

.letter-content { flex: 1; min-height: 0; }
.letter-content .tiptap {
  box-sizing: border-box; height: 100%; padding: ${spacing.card}px; overflow-y: auto; outline: none;
  font: ${fontSize}px/1.5 Inter_400Regular, system-ui, sans-serif; caret-color: ${colors.accent};
}
.letter-content strong { font-family: Inter_700Bold, system-ui, sans-serif; font-synthesis: style; }
.letter-content :is(p, ul, ol) { margin: 0 0 ${spacing.gap}px; }
.letter-content :is(ul, ol) { padding-left: 1.5em; }
.letter-content li > :is(p, ul, ol) { margin-bottom: ${spacing.xs}px; }
.letter-content p { unicode-bidi: plaintext; }
.letter-content .tiptap > p.is-editor-empty:only-child::before {
  content: attr(data-placeholder); float: left; height: 0; color: ${colors.muted}; pointer-events: none;
}`;
}
