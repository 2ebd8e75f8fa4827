import { useEditorState, type ChainedCommands, type Editor } from '@tiptap/react';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

type Tool = {
  label: string;
  iconPath: string;
  /** The mark or node that the tool toggles. */
  formatName?: string;
  addCommand: (chain: ChainedCommands) => ChainedCommands;
};

const FORMAT_TOOLS: Tool[] = [
  {
    label: 'Bold',
    iconPath: 'M7 5h5.5a3.5 3.5 0 0 1 0 7H7zM7 12h6.5a3.5 3.5 0 0 1 0 7H7zM8 5v14',
    formatName: 'bold',
    addCommand: (chain) => chain.toggleBold(),
  },
  {
    label: 'Italic',
    iconPath: 'M10 5h8M6 19h8M14 5l-4 14',
    formatName: 'italic',
    addCommand: (chain) => chain.toggleItalic(),
  },
  {
    label: 'Bulleted list',
    iconPath: 'M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5',
    formatName: 'bulletList',
    addCommand: (chain) => chain.toggleBulletList(),
  },
  {
    label: 'Numbered list',
    iconPath: 'M11 6h10M11 12h10M11 18h10M3.5 5l2-1v6M3.2 15c.6-1.6 3.5-1.3 3.5.5 0 1.7-3.5 2.5-3.5 4.5H7',
    formatName: 'orderedList',
    addCommand: (chain) => chain.toggleOrderedList(),
  },
];

const HISTORY_TOOLS: Tool[] = [
  { label: 'Undo', iconPath: 'M8 5 4 9l4 4M4 9h11a5 5 0 0 1 0 10h-4', addCommand: (chain) => chain.undo() },
  { label: 'Redo', iconPath: 'm16 5 4 4-4 4M20 9H9a5 5 0 0 0 0 10h4', addCommand: (chain) => chain.redo() },
];

export function Toolbar({ editor }: { editor: Editor }): ReactElement {
  return (
    <div role="toolbar" aria-label="Formatting" className="letter-toolbar">
      {[FORMAT_TOOLS, HISTORY_TOOLS].map((tools, index) => (
        <div key={index} className="letter-tool-group">
          {tools.map((tool) => (
            <ToolButton key={tool.label} editor={editor} tool={tool} />
          ))}
        </div>
      ))}
    </div>
  );
}

function ToolButton({ editor, tool }: { editor: Editor; tool: Tool }): ReactElement {
  const { label, iconPath, formatName, addCommand } = tool;
  const { isActive, isEnabled } = useEditorState({
    editor,
    selector: () => ({
      isActive: formatName ? editor.isActive(formatName) : undefined,
      isEnabled: !!formatName || addCommand(editor.can().chain()).run(),
    }),
  });
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={isActive}
      aria-disabled={!isEnabled}
      className={clsx('letter-tool', isActive && 'is-active', !isEnabled && 'is-disabled')}
      // Keeps the focus in the text, so that the keyboard stays open.
      onMouseDown={(event) => event.preventDefault()}
      onClick={() => addCommand(editor.chain().focus()).run()}
    >
      <svg aria-hidden viewBox="0 0 24 24">
        <path d={iconPath} />
      </svg>
    </button>
  );
}
