import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const dataDirectory = join(import.meta.dirname, '..');
export const outputDirectory = join(dataDirectory, 'dist');

/** Returns the path of a file beside the entry point of a package that does not export its data files. */
export function resolveBesideEntryPoint(packageName: string, fileName: string): string {
  return join(dirname(resolvePackageFile(packageName)), fileName);
}

export function resolvePackageFile(specifier: string): string {
  return fileURLToPath(import.meta.resolve(specifier));
}
