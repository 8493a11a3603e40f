import { html, type Html } from '@thrum/core/html';
import type { SharedFile, ShareSheet } from '@/services/Services';
import { addPreviewFont } from './addPreviewFont';

/** FakePdfPrinter stores HTML, which opens in a tab from where the browser can print it. */
async function createDocumentUrl(uri: string): Promise<string> {
  const markup = await (await fetch(uri)).text();
  return URL.createObjectURL(new Blob([addPreviewFont(markup)], { type: 'text/html' }));
}

/** Shows a dialog in place of the system share sheet. */
export class BrowserShareSheet implements ShareSheet {
  isFailing = false;

  async shareFile({ uri, fileName, type }: SharedFile): Promise<void> {
    const link =
      type === 'pdf'
        ? html`<a href="${await createDocumentUrl(uri)}" target="_blank">Open to print</a>`
        : html`<a href="${uri}" download="${fileName}">Download</a>`;
    await this.showDialog(
      html`<h2>${fileName}</h2>
        ${link}`,
    );
  }

  shareText(text: string): Promise<void> {
    return this.showDialog(html`<blockquote>${text}</blockquote>`);
  }

  private async showDialog(content: Html): Promise<void> {
    if (this.isFailing) throw new Error('simulated share failure');

    const dialog = document.createElement('dialog');
    dialog.className = 'share-sheet';
    dialog.ariaLabel = 'Share sheet';
    dialog.innerHTML = String(
      html`<form method="dialog">
        <p>Simulated share sheet</p>
        ${content}
        <button>Close</button>
      </form>`,
    );
    document.body.append(dialog);
    dialog.showModal();
    await new Promise((resolve) => dialog.addEventListener('close', resolve));
    dialog.remove();
  }
}
