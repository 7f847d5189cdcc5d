export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** The share methods resolve when the share sheet closes, whether or not the user sent anything. */
export interface Documents {
  /** Renders `html` as an A4 PDF and opens the share sheet. `fileName` includes the extension. */
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the app's own copies of the files and PDFs that it has shared. */
  deleteSharedFiles(): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
