export interface ExportFile {
  /** Inside FileSystem.cacheDirectory. The last segment is the name that the user sees. */
  path: string;
  mimeType: string;
}

export interface FileExporter {
  /** Opens the system save dialog. Resolves "saved" only after the copy succeeded. */
  saveFile(file: ExportFile): Promise<'saved' | 'cancelled'>;
  /** Opens the share sheet. The receiving app can read the file after this resolves. */
  shareFile(file: ExportFile): Promise<void>;
  shareText(content: { subject: string; message: string }): Promise<void>;
  /** Cancels a share or save sheet that is drawn above the app's views. */
  cancelOpenSheet(): void;
}
