import type { ComponentType, PropsWithChildren, RefAttributes } from 'react';
import type {
  StyleProp,
  TextInput,
  TextInputProps,
  ViewStyle,
} from 'react-native';
import type { CalendarDate } from '../domain/dates';

/** The gradient runs from the top left corner to the bottom right. */
export interface LinearGradientProps extends PropsWithChildren {
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
}

/**
 * On Android, mounting opens the system dialog, unmounting closes it, and
 * onChange means confirmation. Elsewhere it is an inline calendar that calls
 * onChange for each selection and never calls onDismiss.
 */
export interface DateTimePickerProps {
  value: CalendarDate;
  accentColor: string;
  onChange(date: CalendarDate): void;
  onDismiss(): void;
}

/** Fills its parent, with scrolling and zoom. */
export interface PdfViewProps {
  path: string;
  backgroundColor: string;
  /** Also called after loading. pageNumber starts at 1. */
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(reason: 'password_protected' | 'unreadable'): void;
}

export interface PlatformViews {
  LinearGradient: ComponentType<LinearGradientProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** A TextInput that moves its enclosing bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}
