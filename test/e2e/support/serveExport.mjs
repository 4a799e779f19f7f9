// Usage: node serveExport.mjs EXPORT_DIRECTORY PORT
// Serves a static export on loopback. A path without a file is a route, and gets index.html.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
};

const [exportDirectory, port] = process.argv.slice(2);

function resolveFilePath(requestUrl) {
  // Normalizing an absolute path removes every "..", so the result stays inside the export.
  const urlPath = path.posix.normalize(decodeURIComponent(requestUrl.replace(/\?.*/, '')));
  const filePath = path.join(exportDirectory, urlPath);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(exportDirectory, 'index.html');
}

createServer((request, response) => {
  const filePath = resolveFilePath(request.url);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType });
  createReadStream(filePath).pipe(response);
}).listen(Number(port), '127.0.0.1');
