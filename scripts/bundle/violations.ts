import { SourceMap, type SourceMapPayload } from 'node:module';
import { relative, resolve, sep } from 'node:path';
import { PROJECT_ROOT } from '../projectRoot';
import { ALLOWED_REFERENCES } from './allowlist';
import { findMissingApiReferences } from './hermesApis';

const DEVELOPMENT_PATH_PATTERN =
  /^(bench|dev|e2e|scripts|test)\/|^src\/.*\.test\./;

function getProjectPath(sourcePath: string): string {
  return relative(PROJECT_ROOT, resolve(PROJECT_ROOT, sourcePath)).replaceAll(
    sep,
    '/',
  );
}

function findDevelopmentSources({ sources }: SourceMapPayload): string[] {
  return sources
    .map(getProjectPath)
    .filter(path => DEVELOPMENT_PATH_PATTERN.test(path))
    .map(path => `${path} is development code`);
}

function findUnsupportedApis(
  code: string,
  payload: SourceMapPayload,
): string[] {
  const sourceMap = new SourceMap(payload);
  return findMissingApiReferences(code).flatMap(
    ({ api, lineIndex, columnIndex }) => {
      const entry = sourceMap.findEntry(lineIndex, columnIndex);
      if (!('originalSource' in entry)) {
        return `bundle line ${lineIndex + 1} uses ${api}, which Hermes lacks`;
      }
      const path = getProjectPath(entry.originalSource);
      const isAllowed = ALLOWED_REFERENCES.some(
        allowed => allowed.api === api && path.startsWith(allowed.pathPrefix),
      );
      return isAllowed
        ? []
        : `${path}:${entry.originalLine + 1} uses ${api}, which Hermes lacks`;
    },
  );
}

/** Returns one message for each reason that the bundle cannot be released. */
export function findViolations(
  code: string,
  sourceMap: SourceMapPayload,
): string[] {
  return [
    ...new Set([
      ...findDevelopmentSources(sourceMap),
      ...findUnsupportedApis(code, sourceMap),
    ]),
  ];
}
