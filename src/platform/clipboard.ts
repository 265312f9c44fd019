export interface ClipboardAdapter {
  copyText(text: string): void;
}
