import type { Result } from '@/lib/result';

/** Sizes are in points, 72 to the inch. */
export interface Paper {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export type SharedFile =
  | { format: 'pdf'; name: string; html: string; paper: Paper }
  | { format: 'csv' | 'json' | 'txt'; name: string; text: string };

export interface PickedTextFile {
  name: string;
  text: string;
}

export interface PickFailure {
  code: 'cancelled' | 'too_large';
}

export interface DocumentService {
  /**
   * Writes `<name>.<format>` and opens the system's share sheet. `name` must be a valid file name. It
   * resolves when the sheet closes: neither platform reports whether the file was sent.
   */
  shareFile(file: SharedFile): Promise<void>;
  shareText(message: { subject: string; text: string }): Promise<void>;
  /** The last shared file stays in the cache until this is called or another is shared. */
  deleteSharedFile(): Promise<void>;
  /** The bytes of a bundled font as base64, for embedding in a PDF. `assetId` is the imported font file. */
  readFontBase64(assetId: number): Promise<string>;
  /** Decodes the file as UTF-8, without its byte order mark. Rejects if the file cannot be read. */
  pickTextFile(options: { maxByteCount: number }): Promise<Result<PickedTextFile, PickFailure>>;
}

export interface DocumentServices {
  documents: DocumentService;
}

export const MIME_TYPES: Record<SharedFile['format'], string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  json: 'application/json',
  txt: 'text/plain',
};
