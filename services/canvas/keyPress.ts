export interface KeyPress {
  /** In lower case. */
  readonly key: string;
  readonly shift: boolean;
  /** Ctrl or Cmd. */
  readonly control: boolean;
  /** The same object for as long as the key is held down. */
  readonly hold: object;
}
