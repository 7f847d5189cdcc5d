import type { Documents, TextFile } from '../../src/platform/documents';

/** Records what the app shares. */
export class StandInDocuments implements Documents {
  readonly sharedPdfs: { fileName: string; html: string }[] = [];
  readonly sharedFiles: TextFile[] = [];
  readonly sharedTexts: string[] = [];
  /** The content of the file that the user picks, or null if they cancel. */
  pickedText: string | null = null;

  async sharePdf(document: { fileName: string; html: string }) {
    this.sharedPdfs.push(document);
  }

  async shareFile(file: TextFile) {
    this.sharedFiles.push(file);
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async deleteSharedFiles() {
    this.sharedPdfs.length = 0;
    this.sharedFiles.length = 0;
  }

  async pickFile() {
    const text = this.pickedText;
    return text === null ? null : { byteCount: text.length, readText: async () => text };
  }
}
