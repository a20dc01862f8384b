import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

registerDynamicLanguage({ swift });

export const parseSwift = (source) => parse("swift", source).root();

/** Lists error nodes, and the empty nodes that the parser inserts for a missing token. */
export function listSyntaxErrors(node) {
  if (node.kind() === "ERROR" || (node.isLeaf() && node.text() === "")) {
    return [`${node.kind()} at line ${node.range().start.line + 1}`];
  }
  return node.children().flatMap(listSyntaxErrors);
}

/** Lists the contents of the string literal that `$TEXT` captures in each match of `pattern`. */
export function listStringArguments(node, pattern) {
  return node.findAll(pattern).map((match) => JSON.parse(match.getMatch("TEXT").text()));
}

export function findDeclaration(root, name) {
  return root
    .findAll({ rule: { kind: "class_declaration" } })
    .find((node) => node.field("name").text() === name);
}
