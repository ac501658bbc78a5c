export interface Clipboard {
  /** Call only after a tap: iOS asks the user before every read. */
  readText: () => Promise<string>;
  writeText: (text: string) => void;
}
