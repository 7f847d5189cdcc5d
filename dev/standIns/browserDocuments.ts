import type { Documents, PickedFile, TextFile } from '../../src/platform/documents';

/** Prints, downloads and picks files with the browser's own dialogs. */
export class BrowserDocuments implements Documents {
  async sharePdf({ html }: { html: string }) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    tab?.addEventListener('load', () => tab.print());
  }

  async shareFile({ fileName, mimeType, text }: TextFile) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  }

  async shareText(text: string) {
    await this.shareFile({ fileName: 'shared.txt', mimeType: 'text/plain', text });
  }

  /** A download leaves no copy with the page. */
  async deleteSharedFiles() {}

  pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    return new Promise<PickedFile | null>((resolve) => {
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      });
      input.click();
    });
  }
}
