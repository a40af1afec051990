import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { PROJECT_ROOT } from './expoCli';

registerDynamicLanguage({ swift: swiftGrammar });

export function listSwiftFiles(directory) {
  return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
    .filter((file) => file.endsWith('.swift'))
    .map((file) => path.join(directory, file));
}

export const SWIFT_FILES = ['targets', 'modules'].flatMap(listSwiftFiles);

export function readSwiftFile(file) {
  return readFileSync(path.join(PROJECT_ROOT, file), 'utf8');
}

export function parseSwift(source) {
  return parse('swift', source).root();
}

export function getChildren(node, kind) {
  return node.children().filter((child) => child.kind() === kind);
}

/** The value of the JSON-compatible literal that `file` assigns to `name`. */
export function readSwiftConstant(file, name) {
  const declaration = parseSwift(readSwiftFile(file)).find({
    rule: { kind: 'property_declaration', has: { kind: 'pattern', regex: `^${name}$` } },
  });
  if (!declaration) throw new Error(`${file} does not declare ${name}`);
  return JSON.parse(declaration.field('value').text());
}

/** The struct, class or enum named `name`. */
export function findSwiftType(name) {
  for (const file of SWIFT_FILES) {
    const declaration = parseSwift(readSwiftFile(file)).find({
      rule: { kind: 'class_declaration', has: { kind: 'type_identifier', regex: `^${name}$` } },
    });
    if (declaration) return declaration;
  }
  throw new Error(`no Swift file declares the type ${name}`);
}
