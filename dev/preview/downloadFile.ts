import type { FileSharing } from '@/ports/phone';

export const downloadFile: FileSharing = ({ name, mimeType, text }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  return Promise.resolve();
};
