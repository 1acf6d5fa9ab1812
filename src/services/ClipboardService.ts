export interface ClipboardService {
  copyText(text: string): void;
  /** Resolves with '' if there is no text. iOS asks for permission, so call it only on a press. */
  readText(): Promise<string>;
}
