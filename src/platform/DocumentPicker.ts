export interface PickedDocument {
  /** Opaque; readable only through copyDocument. */
  uri: string;
  filename: string | null;
  sizeBytes: number | null;
}

export interface DocumentCopy {
  path: string;
  /** A temporary directory that contains only path and that the caller deletes. */
  directory: string;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves [] on cancel. */
  pickDocuments(options: { allowMultiple: boolean }): Promise<PickedDocument[]>;
  /** Valid once per document. Rejects when the document is unreadable or, on Android, empty. */
  copyDocument(document: PickedDocument): Promise<DocumentCopy>;
  /** Deletes the copy that iOS made when picking, if any remains. Never touches the user's file. */
  releaseDocument(document: PickedDocument): Promise<void>;
}
