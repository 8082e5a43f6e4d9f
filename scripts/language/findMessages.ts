/** Finds the English that the source hands to `t` and `tError`. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

export interface FoundMessage {
  file: string;
  /** Null where it isn't written out, and so can't be translated. */
  message: string | null;
  /** The names of its values. Null where they aren't written out. */
  valueNames: string[] | null;
}

const DEFINES_THEM = join('core', 'language', 'translate.ts');

function valueNamesIn(values: ts.Expression | undefined): string[] | null {
  if (!values) return [];
  if (!ts.isObjectLiteralExpression(values) || values.properties.some(ts.isSpreadAssignment))
    return null;
  return values.properties.map(({ name }) => (name as ts.Identifier).text);
}

function messagesIn(file: string, source: string): FoundMessage[] {
  const found: FoundMessage[] = [];
  function visit(node: ts.Node): void {
    if (
      ts.isCallExpression(node) &&
      ts.isIdentifier(node.expression) &&
      /^t(Error)?$/.test(node.expression.text)
    ) {
      const [text, values] = node.arguments;
      const message = ts.isStringLiteralLike(text) ? text.text : null;
      found.push({ file, message, valueNames: valueNamesIn(values) });
    }
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(file, source, ts.ScriptTarget.Latest));
  return found;
}

export function findMessages(folder: string): FoundMessage[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && file !== DEFINES_THEM)
    .sort()
    .flatMap((file) => messagesIn(file, readFileSync(file, 'utf8')));
}
