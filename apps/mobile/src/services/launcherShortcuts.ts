export type LauncherShortcuts = object;
