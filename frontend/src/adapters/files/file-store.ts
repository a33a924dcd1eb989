export interface TransferOptions {
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface UploadOptions extends TransferOptions {
  contentType: string;
  /** The multipart fields beside `file`. */
  fields: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

/** Persistent files. A `path` is relative to the app's document directory, whose absolute path changes on iOS updates. */
export interface FileStore {
  /** Returns null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates parent directories and replaces the file atomically. */
  writeText(path: string, text: string): Promise<void>;
  /** Copies a picker or manipulator result out of the purgeable cache directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Deletes a picker or manipulator result. It leaves a `uri` outside the cache directory alone. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Returns null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Returns a URI for an image view, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Lists the names of the files and directories directly inside `directoryPath`. */
  listNames(directoryPath: string): Promise<string[]>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Succeeds when the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Resolves for every HTTP status, and rejects when no response arrives. */
  upload(path: string, options: UploadOptions): Promise<{ status: number; body: string }>;
  /** Rejects on a status other than 2xx, and leaves no partial file at `path`. */
  download(path: string, options: TransferOptions): Promise<void>;
  /** Displays the file in a viewer of the system. */
  view(path: string, contentType: string): Promise<void>;
  /** Opens the system sheet to save or send the file. */
  share(path: string, contentType: string): Promise<void>;
}
