export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface ShareSheet {
  /** Resolves to `unknown` on Android, which does not report whether the user shared. */
  shareText: (text: string) => Promise<'shared' | 'dismissed' | 'unknown'>;
  shareFile: (file: SharedFile) => Promise<void>;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
  readText: () => Promise<string>;
}

export interface UrlOpener {
  /** Resolves to false when no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
  openAppSettings: () => Promise<void>;
}
