import { Directory, File, Paths } from 'expo-file-system';

export const PDF_MIME_TYPE = 'application/pdf';

export const DOCUMENTS_DIRECTORY = new Directory(Paths.document, 'signed');

export const CACHE_DIRECTORIES = {
  temporary: new Directory(Paths.cache, 'temporary'),
  /** Copies of picked and incoming files. */
  imported: new Directory(Paths.cache, 'imported'),
  shared: new Directory(Paths.cache, 'shared'),
  /** expo-image-manipulator's output: holds a camera frame if the app died while reading it. */
  frames: new Directory(Paths.cache, 'ImageManipulator'),
};

/**
 * Escapes everything but letters, digits and "-_.". expo-file-system leaves "[", "]" and "|" as
 * they are, which java.net.URI refuses, and Android finds no MIME type for a URI with "'" or "!".
 */
export function getChildUri(directory: Directory, fileName: string): string {
  if (/^\.{0,2}$|\//.test(fileName)) {
    throw new Error(`fileName must be a single path segment, got "${fileName}"`);
  }
  const escapedName = encodeURIComponent(fileName).replace(
    /[!'()*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return directory.uri + escapedName;
}

/** Returns the file at `uri` after creating its directory, which the system may have purged. */
export function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
