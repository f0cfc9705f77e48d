/** The menu that opens on a long press of the app's icon. */
export interface LauncherShortcuts {
  /** Creates the Add shortcut, or renames it. */
  setAddShortcut(title: string): Promise<void>;
  /** A press made while nothing is subscribed, such as the one that starts the app, is delivered once. */
  subscribe(onAddPress: () => void): () => void;
}
