import { confirmAction } from './dialogs';

const PRINT_FRAME_ID = 'preview-print-frame';

export async function shareLink({ title, url }: { title: string; url: string }): Promise<void> {
  const shouldCopy = await confirmAction({ title, message: url, confirmLabel: 'Copy link', cancelLabel: 'Close' });
  if (shouldCopy) await navigator.clipboard.writeText(url);
}

export async function shareFile({
  fileName,
  mimeType,
  content,
}: {
  fileName: string;
  mimeType: string;
  content: ArrayBuffer;
}): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Opens the browser's print dialog, which offers "Save as PDF". */
export async function sharePdf({ fileName, html }: { fileName: string; html: string }): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    title: fileName,
    srcdoc: html,
    hidden: true,
  });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
