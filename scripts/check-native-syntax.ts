import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function filesEndingIn(ending: string): string[] {
  return ['apps/mobile/modules', 'apps/mobile/targets'].flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith(ending) && !name.includes('/build/'))
      .map((name) => join(folder, name)),
  );
}

/** The parser marks what it skipped as an error, and what it had to invent as a node of no width. */
function faultyLines(node: SgNode): number[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [start.line + 1];
  return node.children().flatMap(faultyLines);
}

for (const [language, ending] of Object.entries({ swift: '.swift', kotlin: '.kt' })) {
  void test(`every ${ending} file parses`, () => {
    const files = filesEndingIn(ending);
    assert.notEqual(files.length, 0);
    const faults = files.flatMap((file) =>
      faultyLines(parse(language, readFileSync(file, 'utf8')).root()).map((line) => `${file}:${line}`),
    );
    assert.deepEqual(faults, []);
  });
}

void test('every Android resource that the widget names exists', () => {
  const read = (file: string): string => readFileSync(file, 'utf8');
  const named = (text: string, pattern: RegExp): string[] =>
    [...text.matchAll(pattern)].map(([, kind, name]) => `${kind}/${name}`);
  const xmlFiles = filesEndingIn('.xml');
  const xml = xmlFiles.map(read).join('\n');
  const defined = new Set([
    ...named(xmlFiles.join('\n'), /res\/(\w+)\/(\w+)\.xml/g),
    ...named(xml, /<(string|color|style) name="(\w+)"/g),
    ...named(xml, /@\+(id)\/(\w+)/g),
  ]);
  const used = [
    ...named(xml, /[">]@(\w+)\/(\w+)/g),
    ...named(filesEndingIn('.kt').map(read).join('\n'), /(?<![.\w])R\.(\w+)\.(\w+)/g),
  ];
  assert.notEqual(used.length, 0);
  assert.deepEqual(
    used.filter((name) => !defined.has(name)),
    [],
  );
});
