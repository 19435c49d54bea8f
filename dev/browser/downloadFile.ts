import type { ShareFile } from '@/platform/fileSharer';

export const downloadFile: ShareFile = async ({ name, mimeType, content }) => {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};
