/**
 * The native half of expo-file-system over a real directory, with the differences between its
 * Kotlin and Swift sources. The library's own JavaScript runs unchanged on top of it.
 */
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'tapija-device-'));

export const CONTAINER_URI = `file://${rootDirectory}/container/`;
/** iOS names the container under /private in the URLs that it hands over, but not in Paths. */
export const PRIVATE_CONTAINER_URI = `file:///private${rootDirectory}/container/`;
/** Outside the app's container. Content URIs resolve to files in it. */
export const EXTERNAL_URI = `file://${rootDirectory}/external/`;
/** A content provider that streams its files through a pipe. */
export const PIPE_PROVIDER_URI = 'content://pipe/';

/** Root ignores mode bits, so the write permission is tested explicitly. */
const OWNER_WRITE_MODE = 0o200;

export function toPath(uri: string): string {
  // java.net.URI refuses these characters in a path.
  if (!isIos && /[[\]|^ ]/.test(uri)) throw new Error(`URISyntaxException: ${uri}`);
  const fileUri = uri
    .replace('content://', EXTERNAL_URI)
    .replace(PRIVATE_CONTAINER_URI, CONTAINER_URI);
  const filePath = decodeURIComponent(fileUri.slice('file://'.length));
  // Foundation decomposes a path before it reaches the file system.
  return isIos ? filePath.normalize('NFD') : filePath;
}

export function writeFile(uri: string, content: string | Uint8Array, mode?: number): string {
  fs.mkdirSync(path.dirname(toPath(uri)), { recursive: true });
  fs.writeFileSync(toPath(uri), content, { mode });
  return uri;
}

export function readFile(uri: string): string | undefined {
  return fs.existsSync(toPath(uri)) ? fs.readFileSync(toPath(uri), 'utf8') : undefined;
}

/** Returns the number of files anywhere in the app's container. */
export function countAppFiles(): number {
  const entries = fs.readdirSync(toPath(CONTAINER_URI), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

export function deleteFileSystem(): void {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}

export function resetFileSystem(): void {
  deleteFileSystem();
  fs.mkdirSync(toPath(fileSystemModule.documentDirectory), { recursive: true });
  fs.mkdirSync(toPath(fileSystemModule.cacheDirectory), { recursive: true });
}

class FileSystemPath {
  constructor(readonly uri: string) {}

  validatePath() {}

  get exists() {
    return fs.existsSync(toPath(this.uri));
  }

  /** Throws if the path does not exist. */
  delete() {
    fs.rmSync(toPath(this.uri), { recursive: true });
  }
}

class FileSystemFile extends FileSystemPath {
  get size() {
    return fs.statSync(toPath(this.uri)).size;
  }

  create() {
    fs.writeFileSync(toPath(this.uri), '', { flag: 'wx' });
  }

  async copy(destination: FileSystemFile) {
    // Android copies as many bytes as the descriptor's size, which is 0 for a pipe.
    if (this.uri.startsWith(PIPE_PROVIDER_URI)) return destination.create();
    fs.copyFileSync(toPath(this.uri), toPath(destination.uri), fs.constants.COPYFILE_EXCL);
  }

  async move(destination: FileSystemFile) {
    if (destination.exists) throw new Error(`Destination already exists: ${destination.uri}`);
    fs.renameSync(toPath(this.uri), toPath(destination.uri));
  }

  open(mode: 'r' | 'wa') {
    const filePath = toPath(this.uri);
    // Android creates a missing file; on iOS, statSync throws as FileHandle does.
    const isWriteChecked = mode === 'wa' && (isIos || this.exists);
    if (isWriteChecked && !(fs.statSync(filePath).mode & OWNER_WRITE_MODE)) {
      throw new Error(`No write permission: ${this.uri}`);
    }
    const descriptor = fs.openSync(filePath, mode === 'r' ? 'r' : 'a');
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return bytes.slice(0, byteCount);
      },
      writeBytes: (bytes: Uint8Array) => fs.appendFileSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends FileSystemPath {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Directory already exists: ${this.uri}`);
    fs.mkdirSync(toPath(this.uri), { recursive: intermediates });
  }

  info() {
    return this.exists
      ? { exists: true, files: fs.readdirSync(toPath(this.uri)) }
      : { exists: false };
  }

  listAsRecords() {
    return fs.readdirSync(toPath(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: this.uri + encodeURIComponent(entry.name),
    }));
  }
}

export const fileSystemModule = {
  documentDirectory: `${CONTAINER_URI}Documents/`,
  cacheDirectory: `${CONTAINER_URI}Library/Caches/`,
  FileSystemFile,
  FileSystemDirectory,
};
