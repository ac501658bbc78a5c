import { readFileSync } from 'node:fs';
import path from 'node:path';

/** `relativePath` starts at apps/mobile. */
export function resolveProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function readSwiftConstants() {
  const declarations = readProjectFile(
    'ios/ShareExtension/Constants.swift',
  ).matchAll(/static let (\w+) = (.+)/g);
  return Object.fromEntries(
    Array.from(declarations, ([, name, literal]) => [
      name,
      JSON.parse(literal.replace(/(?<=\d)_/g, '')),
    ]),
  );
}
