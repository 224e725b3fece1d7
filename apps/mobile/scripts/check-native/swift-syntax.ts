import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { listFiles, readText } from './app-files';

registerDynamicLanguage({ swift });

export function checkSwiftSyntax(app: string): string[] {
  return listFiles(app, 'ios', /\.swift$/).flatMap((path) =>
    faultsUnder(parse('swift', readText(app, path)).root()).map(
      (node) => `${path}:${node.range().start.line + 1} is not valid Swift.`,
    ),
  );
}

/** The parser mends a missing token, such as a closing brace, with a leaf that has no text. */
function faultsUnder(node: SgNode): SgNode[] {
  const isFault = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? [node] : node.children().flatMap(faultsUnder);
}
