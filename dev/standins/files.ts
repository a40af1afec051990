import type { Files, PickedFile } from '@/services/files';

/** Downloads instead of sharing. A PDF comes from the browser's print dialog. */
export function createBrowserFiles(): Files {
  const objectUrls: string[] = [];
  let printFrame: HTMLIFrameElement | undefined;

  return {
    async shareTextFile({ name, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },

    async sharePdf({ name, html }) {
      printFrame?.remove();
      const frame = document.createElement('iframe');
      printFrame = Object.assign(frame, { srcdoc: html, title: name, hidden: true });
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.print();
    },

    async pickFile(): Promise<PickedFile | null> {
      // Attached, because a browser may collect a detached input before it fires an event.
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      document.body.append(input);
      await new Promise((resolve) => {
        input.onchange = input.oncancel = resolve;
        // Without a recent tap, as after a reload, the picker neither opens nor fires an event.
        if (navigator.userActivation.isActive) input.click();
        else resolve(null);
      });
      input.remove();
      const file = input.files?.[0];
      return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
    },

    async clearCache() {
      for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
      printFrame?.remove();
    },
  };
}
