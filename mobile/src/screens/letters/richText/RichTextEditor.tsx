'use dom';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Placeholder } from '@tiptap/extensions';
import { EditorContent, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { clsx } from 'clsx';
import type { DOMProps } from 'expo/dom';
import { useFonts } from 'expo-font';
import { useEffect, useRef, type ReactElement } from 'react';

import { buildEditorCss } from './editorCss';
import { Toolbar } from './Toolbar';
import type { Theme } from '../../../theme';

// The schema is the subset that the server keeps, so the editor also drops all other markup from pasted text.
const EXTENSIONS = [
  StarterKit.configure({
    blockquote: false,
    code: false,
    codeBlock: false,
    heading: false,
    horizontalRule: false,
    link: false,
    strike: false,
    trailingNode: false,
    underline: false,
  }),
  Placeholder.configure({
    placeholder:
      'Say why you want this job, then give one or two results that show you can do it. Three short paragraphs are plenty.',
  }),
];

const EDITOR_PROPS = {
  attributes: { role: 'textbox', 'aria-label': 'Letter', 'aria-multiline': 'true' },
  // Inside a word processor's inline wrapper, whitespace between blocks would become empty paragraphs.
  transformPastedHTML: (html: string) => html.replace(/>\s+(?=<(?:p|h[1-6]|ul|ol|li|div)\b)/gi, '>'),
};

/** An Expo DOM component: on a phone it runs in a WebView, and its props and callbacks cross an asynchronous bridge. */
export default function RichTextEditor({
  html,
  theme,
  fontSize,
  isInvalid,
  onChange,
}: {
  /** Ignored after the first edit, when it can only be a delayed copy of the editor's own content. */
  html: string;
  theme: Theme;
  fontSize: number;
  isInvalid: boolean;
  onChange: (html: string) => void;
  dom?: DOMProps;
}): ReactElement {
  useFonts({ Inter_400Regular, Inter_700Bold });
  const hasEdits = useRef(false);
  const editor = useEditor({
    extensions: EXTENSIONS,
    editorProps: EDITOR_PROPS,
    // The other rules would turn a typed "2024. " into a numbered list and "_name_" into italics.
    enableInputRules: ['bulletList'],
    enablePasteRules: false,
    onUpdate: (event) => {
      hasEdits.current = true;
      onChange(event.editor.getHTML());
    },
  });

  useEffect(() => {
    if (hasEdits.current) return;
    const options = { emitUpdate: false, parseOptions: { preserveWhitespace: true } };
    editor.chain().setMeta('addToHistory', false).setContent(html, options).run();
  }, [editor, html]);

  return (
    <div className={clsx('letter-editor', isInvalid && 'is-invalid')}>
      <style>{buildEditorCss(theme, fontSize)}</style>
      <Toolbar editor={editor} />
      <EditorContent editor={editor} className="letter-content" />
    </div>
  );
}
