export interface PickedContact {
  name: string;
  /** A phone number, or else an email address. */
  contact: string | null;
}

export interface ContactPicker {
  /** Resolves to `null` when the user cancels. Rejects when access to contacts is denied. */
  pickContact: () => Promise<PickedContact | null>;
}
