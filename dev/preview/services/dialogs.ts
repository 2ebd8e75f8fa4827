import type { ConfirmOptions } from '@jobfinch/mobile/src/services';

interface DialogButton {
  label: string;
  className: 'primary' | 'secondary' | 'destructive';
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: ConfirmOptions): Promise<boolean> {
  const selectedLabel = await showDialog(title, message, [
    { label: cancelLabel, className: 'secondary' },
    { label: confirmLabel, className: isDestructive ? 'destructive' : 'primary' },
  ]);
  return selectedLabel === confirmLabel;
}

export async function showMessage(title: string, message: string): Promise<void> {
  await showDialog(title, message, [{ label: 'OK', className: 'primary' }]);
}

/** Resolves with the label of the selected button, or with an empty string after Escape. */
function showDialog(title: string, message: string, buttons: DialogButton[]): Promise<string> {
  const form = createElement('form', { method: 'dialog' });
  form.append(
    ...buttons.map(({ label, className }) => createElement('button', { textContent: label, value: label, className })),
  );

  const dialog = createElement('dialog', { className: 'preview-dialog', role: 'alertdialog', ariaLabel: title });
  dialog.setAttribute('aria-describedby', 'preview-dialog-message');
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { id: 'preview-dialog-message', textContent: message }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}
