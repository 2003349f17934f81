import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { PlatformViews } from '../../PlatformViews';

// The ref is React Native's TextInput; the library types it as Gesture Handler's wrapper.
export const SheetTextInput =
  BottomSheetTextInput as PlatformViews['SheetTextInput'];
