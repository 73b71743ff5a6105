// What the app needs of a phone. Where a browser differs, the module has a `.web.ts` twin.
import type { Notification, NotificationSubject } from '@sft/contract';
import type { HostInstance } from 'react-native';

export interface SecureStorage {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Biometrics {
  /** The phone has a face or fingerprint enrolled that is strong enough to guard a key. */
  isAvailable(): Promise<boolean>;
  /** The server's id for the key that this phone keeps. It asks the user nothing. */
  storedKeyId(): Promise<string | null>;
  /** Keeps the key behind a biometric check, which it runs now. False when the user declines. */
  storeKey(key: { id: string; deviceKey: string }, prompt: string): Promise<boolean>;
  /** The key, after a biometric check. Null when there is none or the check fails: ask for the PIN. */
  releaseKey(prompt: string): Promise<string | null>;
  forgetKey(): Promise<void>;
}

export interface RootCheck {
  isRooted(): boolean;
}

export interface AppSwitcher {
  /** Keeps the system from picturing the app, where drawing a cover is not enough. */
  hidePreview(): Promise<void>;
}

export interface ScreenReader {
  announce(text: string): void;
  /** Takes the reader to a view, and in a browser the keyboard too. */
  moveTo(view: HostInstance): void;
  /** Returns a function that goes back to where the reader is now. */
  markPlace(): () => void;
}

export interface Connectivity {
  /** Reports whether the device has a network at all. Returns a function that stops it. */
  watch(listener: (connected: boolean) => void): () => void;
}

export interface Photo {
  uri: string;
  /** A JPEG. */
  base64: string;
}

export interface Photos {
  /** Null when the user closes the picker. */
  pickFromGallery(): Promise<Photo | null>;
  /** Makes a photo of any size and format small enough to upload. Rejects what is not an image. */
  shrink(uri: string): Promise<Photo>;
}

export type PushMessage =
  /** `shown` is false when the system did not display it, so that the app should. */
  | { kind: 'received'; notification: Notification; shown: boolean }
  | { kind: 'opened'; id: string; subject: NotificationSubject };

export interface PushChannel {
  register(): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** The system's notification tray. */
export interface Tray {
  /** Asks for permission if it has not been asked. The name labels Android's channel. */
  prepare(channelName: string): Promise<void>;
  /** False when the user does not allow notifications. */
  show(notification: Notification): Promise<boolean>;
  /** Reports taps, beginning with the one that opened the app. Returns a function that stops it. */
  watchTaps(listener: (tap: Pick<Notification, 'id' | 'subject'>) => void): () => void;
  /** Also forgets a tap that has not been reported. */
  clear(): Promise<void>;
}
