import 'react-native';

declare module 'react-native' {
  interface ImageProps {
    /** Documented and implemented on Android, but missing from React Native's types. */
    resizeMultiplier?: number;
  }
}
