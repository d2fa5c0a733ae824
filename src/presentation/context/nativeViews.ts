import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import type { Position } from '../../domain/models/place';

export interface PagerProps {
  initialIndex: number;
  onIndexChange(index: number): void;
  style?: StyleProp<ViewStyle>;
  /** One keyed element for each page. */
  children: ReactElement[];
}

export interface AreaMapProps {
  center: Position;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
  style?: StyleProp<ViewStyle>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG file. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** Called when the device has no camera, or the camera fails. */
  onError(error: unknown): void;
  style?: StyleProp<ViewStyle>;
}

/** Views backed by native code. The entry point passes them in. */
export interface NativeViews {
  Pager: ComponentType<PagerProps>;
  /** Null on Android without a Google Maps key, where mounting a map crashes. */
  AreaMap: ComponentType<AreaMapProps> | null;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** A text input that keeps a bottom sheet clear of the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
