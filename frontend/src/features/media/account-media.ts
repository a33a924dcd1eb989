import type { FileStore } from '@/adapters/files/file-store';
import { buildAuthorizationHeader } from '@/features/auth/session-store';
import { ApiError, createResponseError } from '@/services/api-error';

import { getMediaDirectory, getMediaPath, getMediaUrl, type MediaFile } from './media-file';

/** Enough for 10 MB at 300 kbit/s. */
const TRANSFER_TIMEOUT_MS = 300_000;

interface AccountMediaOptions {
  files: FileStore;
  apiUrl: string;
  userId: string;
  token: string;
  /** Aborts every transfer when the session ends. */
  signal: AbortSignal;
  onTokenRefused: () => void;
}

function parseResponseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // A proxy or a captive portal answers with HTML, which createResponseError classifies.
    return body;
  }
}

/** The media files of one account on the phone, and their transfers. */
export class AccountMedia {
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly options: AccountMediaOptions) {}

  getPath(file: MediaFile): string {
    return getMediaPath(this.options.userId, file);
  }

  async hasFile(file: MediaFile): Promise<boolean> {
    return (await this.options.files.getSizeBytes(this.getPath(file))) !== null;
  }

  deleteFile(file: MediaFile): Promise<void> {
    return this.options.files.deleteFile(this.getPath(file));
  }

  /** Returns false when `file` is not on the phone. */
  async copyFile(file: MediaFile, newId: string): Promise<boolean> {
    const uri = await this.options.files.getUri(this.getPath(file));
    if (uri) await this.options.files.importFile(uri, this.getPath({ ...file, id: newId }));
    return uri !== null;
  }

  /** Deletes the drone photos and scans of abandoned forms. Spot photos stay, because a draft can refer to them. */
  async deleteUnusedFiles(usedFiles: MediaFile[]): Promise<void> {
    const { files, userId } = this.options;
    const usedPaths = new Set(usedFiles.map((file) => this.getPath(file)));
    for (const purpose of ['drone_photo', 'licence_scan'] as const) {
      const directory = getMediaDirectory(userId, purpose);
      const paths = (await files.listNames(directory)).map((name) => `${directory}/${name}`);
      await Promise.all(paths.filter((path) => !usedPaths.has(path)).map((path) => files.deleteFile(path)));
    }
  }

  async upload(file: MediaFile, onProgress: (fraction: number) => void): Promise<void> {
    const { files, apiUrl, onTokenRefused } = this.options;
    const { status, body } = await this.runTransfer((transferOptions) =>
      files.upload(this.getPath(file), {
        ...transferOptions,
        url: `${apiUrl}/media`,
        contentType: file.contentType,
        fields: { id: file.id, purpose: file.purpose },
        onProgress,
      }),
    );
    if (status === 201) return;
    const error = createResponseError(status, parseResponseBody(body));
    if (error.code === 'unauthenticated') onTokenRefused();
    throw error;
  }

  /** Downloads `file` unless it is on the phone. Concurrent calls share one transfer. */
  storeFile(file: MediaFile): Promise<void> {
    const download = this.downloads.get(file.id) ?? this.download(file).finally(() => this.downloads.delete(file.id));
    this.downloads.set(file.id, download);
    return download;
  }

  private async download(file: MediaFile): Promise<void> {
    if (await this.hasFile(file)) return;
    const { files, apiUrl, signal } = this.options;
    const url = getMediaUrl(apiUrl, file.id);
    await this.runTransfer((transferOptions) => files.download(this.getPath(file), { ...transferOptions, url }));
    // Sign-out may have erased the account directory while the last bytes were written.
    if (signal.aborted) await this.deleteFile(file);
  }

  private async runTransfer<Result>(
    transfer: (options: { headers: Record<string, string>; signal: AbortSignal }) => Promise<Result>,
  ): Promise<Result> {
    const { token, signal: sessionSignal } = this.options;
    if (sessionSignal.aborted) throw new ApiError('network');
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, TRANSFER_TIMEOUT_MS);
    sessionSignal.addEventListener('abort', abort);
    try {
      return await transfer({ headers: buildAuthorizationHeader(token), signal: controller.signal });
    } catch {
      // The native error has no code that distinguishes its causes, and its message contains the URL.
      throw new ApiError('network');
    } finally {
      clearTimeout(timer);
      sessionSignal.removeEventListener('abort', abort);
    }
  }
}
