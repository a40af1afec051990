import type { Files, PickedFile } from '@/services/files';

export function createBrowserFiles(): Files {
  const objectUrls: string[] = [];

  return {
    async shareTextFile({ name, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    async sharePdf({ html }) {
      const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.print();
    },
    pickFile: () =>
      new Promise<PickedFile | null>((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
        };
        input.click();
      }),
    async clearCache() {
      for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    },
  };
}
