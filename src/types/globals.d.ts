// Globals of the phone's runtime that React Native's types omit.

declare function atob(base64: string): string;

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };
