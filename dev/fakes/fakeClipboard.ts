import type {ClipboardAdapter} from '@/platform/clipboard';

export class FakeClipboard implements ClipboardAdapter {
  text: string | null = null;

  copyText(text: string): void {
    this.text = text;
  }
}
