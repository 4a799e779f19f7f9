// Writes the list that the Licences screen shows, from the installed production dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const COPYRIGHT_PATTERN = /^\s*(Copyright (?:\(c\)|©|\d{4}).*)$/im;

/** The signature box embeds this font, reduced ahead of time from a development dependency. */
const EMBEDDED_FONT_PACKAGE = '@expo-google-fonts/noto-sans';

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readLicence(name) {
  const directory = path.join('node_modules', name);
  // A font package has two files; LICENSE_FONT sorts last and names the font's authors.
  const fileName = readdirSync(directory).findLast((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  return {
    name,
    licence: readJson(path.join(directory, 'package.json')).license,
    copyright: COPYRIGHT_PATTERN.exec(text)?.[1].trim() ?? '',
  };
}

const names = [...Object.keys(readJson('package.json').dependencies), EMBEDDED_FONT_PACKAGE].sort();
writeFileSync('constants/licences.json', `${JSON.stringify(names.map(readLicence), null, 2)}\n`);
