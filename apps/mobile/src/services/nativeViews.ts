import type { CalendarDate, TextDirection, TimeOfDay } from '@iou/core';
import type { NativeStackNavigationOptions } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

interface PickerProps<Value> {
  title: string;
  value: Value;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

export interface DatePickerProps extends PickerProps<CalendarDate> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export type TimePickerProps = PickerProps<TimeOfDay>;

/** Each picker is presented for as long as it is mounted. */
export interface DateTimePickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export interface DirectionViewProps {
  direction: TextDirection;
  /** Whether the view fills its parent. */
  isFullSize?: boolean;
  children: ReactNode;
}

export interface LayoutDirection {
  /** Lays out its children in `direction`. Each native root view needs one. */
  DirectionView: ComponentType<DirectionViewProps>;
  /** The `textAlign` value that aligns a `Text` with `edge`. */
  getTextAlign: (edge: 'start' | 'end', direction: TextDirection) => 'left' | 'right';
}

/** A `full` sheet nearly fills the screen, and a `fitted` one is as tall as its content. */
export type SheetSize = 'full' | 'fitted';

export interface SheetFrameProps {
  size: SheetSize;
  children: ReactNode;
}

export interface SheetPresenter {
  getScreenOptions: (size: SheetSize) => NativeStackNavigationOptions;
  SheetFrame: ComponentType<SheetFrameProps>;
}

export type AppearancePreference = 'system' | 'light' | 'dark';

/** The parts of the screen that the operating system draws. */
export interface SystemUi {
  applyAppearance: (preference: AppearancePreference, backgroundColor: string) => void;
  hideSplashScreen: () => void;
}
