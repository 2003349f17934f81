interface AllowedReference {
  /** A prefix of the source path, relative to the project root. */
  pathPrefix: string;
  api: string;
  reason: string;
}

/** References to APIs that Hermes lacks and that cannot fail at run time. */
export const ALLOWED_REFERENCES: AllowedReference[] = [
  {
    pathPrefix: 'src/domain/timeZones.ts',
    api: 'formatToParts',
    reason: 'The receiver is an Intl.DateTimeFormat.',
  },
  {
    pathPrefix: 'node_modules/js-base64/',
    api: 'TextDecoder',
    reason: 'Guarded by a typeof check.',
  },
  {
    pathPrefix: 'node_modules/js-base64/',
    api: 'Uint8Array.fromBase64',
    reason: 'Guarded by a typeof check, with atob as the fallback.',
  },
  {
    pathPrefix:
      'node_modules/react-native-reanimated/src/layoutReanimation/web/',
    api: 'structuredClone',
    reason: 'Called only on the web.',
  },
  {
    pathPrefix: 'node_modules/stream-chain/src/utils/fixUtf8Stream.js',
    api: 'TextDecoder',
    reason:
      'Reached only through parser of stream-json; the app uses jsonParser.',
  },
];
