import { parseSync, traverse, types } from '@babel/core';

// Node has these APIs, so Jest does not reveal their absence from Hermes.
const MISSING_GLOBALS = new Set(['TextDecoder', 'structuredClone']);
const MISSING_STATIC_MEMBERS = new Set([
  'Map.groupBy',
  'Object.groupBy',
  'Uint8Array.fromBase64',
]);
const MISSING_METHODS = new Set([
  'toSorted',
  // Intl.NumberFormat has it on Android only. The receiver's type is unknown
  // here, so calls on an Intl.DateTimeFormat need an allowlist entry.
  'formatToParts',
]);
const SUPPORTED_INTL_MEMBERS = new Set([
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
]);

interface ApiReference {
  api: string;
  /** Zero-based, as in source maps. */
  lineIndex: number;
  columnIndex: number;
}

function identifyMissingMember(
  node: types.MemberExpression | types.OptionalMemberExpression,
): string | null {
  if (node.computed || !types.isIdentifier(node.property)) {
    return null;
  }
  const memberName = node.property.name;
  if (MISSING_METHODS.has(memberName) || MISSING_GLOBALS.has(memberName)) {
    return memberName;
  }
  const objectName = types.isIdentifier(node.object) ? node.object.name : '';
  const qualifiedName = `${objectName}.${memberName}`;
  const isMissing =
    objectName === 'Intl'
      ? !SUPPORTED_INTL_MEMBERS.has(memberName)
      : MISSING_STATIC_MEMBERS.has(qualifiedName);
  return isMissing ? qualifiedName : null;
}

/** Returns each reference in code, guarded or not, to an API that Hermes lacks. */
export function findMissingApiReferences(code: string): ApiReference[] {
  const ast = parseSync(code, {
    babelrc: false,
    configFile: false,
    sourceType: 'script',
  });
  if (!ast) {
    throw new Error('parseSync returned no syntax tree');
  }
  const references: ApiReference[] = [];
  function addReference(api: string | null, { loc }: types.Node): void {
    if (api && loc) {
      references.push({
        api,
        lineIndex: loc.start.line - 1,
        columnIndex: loc.start.column,
      });
    }
  }
  traverse(ast, {
    Identifier(path) {
      const { node, scope } = path;
      if (
        MISSING_GLOBALS.has(node.name) &&
        path.isReferenced() &&
        !scope.getBinding(node.name)
      ) {
        addReference(node.name, node);
      }
    },
    MemberExpression: ({ node }) =>
      addReference(identifyMissingMember(node), node),
    OptionalMemberExpression: ({ node }) =>
      addReference(identifyMissingMember(node), node),
  });
  return references;
}
