import type { ComponentType, Ref } from 'react';

import type { PushService } from './pushTypes';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PickedFile {
  name: string;
  /** A local URI, usable as an image source. */
  uri: string;
  byteCount: number;
  /** The value for `FormData.append`. React Native takes a file descriptor where the standard takes a `Blob`. */
  formDataValue: Blob | { uri: string; name: string; type: string };
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'permissionDenied' | 'tooLarge' };

export interface AuthBrowser {
  redirectUri: string;
  /** Opens `url` and resolves with the redirect URL, including its query, or with `null` if the user cancels. */
  openSession(url: string): Promise<string | null>;
}

export interface WebViewHandle {
  goBack(): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** An `html` source is a static document: its scripts do not run. Change the element's `key` to reload. */
  source: { uri: string } | { html: string };
  accessibilityLabel: string;
  /** `progress` is in the range 0 to 1. */
  onProgress?: (progress: number) => void;
  onNavigate?: (state: { url: string; canGoBack: boolean }) => void;
  /** Called when the main document fails to load or has a 5xx status. */
  onError?: () => void;
}

/** The device capabilities that the entry point passes to `App`. */
export interface AppServices {
  /** The base URL of the API, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  push: PushService;
  authBrowser: AuthBrowser;
  /** Fills its parent. */
  WebView: ComponentType<WebViewProps>;
  /** Resolves with `true` only if the user selects `confirmLabel`. */
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** A picked photo is a square JPEG or PNG. Rejects if the image cannot be decoded. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Resolves with `null` if the user cancels. */
  pickDocument(): Promise<PickedFile | null>;
  shareLink(link: { title: string; url: string }): Promise<void>;
  shareFile(file: { fileName: string; mimeType: string; content: ArrayBuffer }): Promise<void>;
  /** Prints `html` to A4 pages and opens the share sheet. `fileName` includes the extension. */
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  /** Deletes the cached images and the picked, printed and shared files, all of which can hold personal data. */
  clearCachedFiles(): Promise<void>;
}
