/** Reduces `fileName` to ASCII letters, digits, dots and hyphens, so that it cannot name another directory. */
export function toSafeFileName(fileName: string): string {
  return fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9.]+/g, '-')
    .replace(/^[.-]+/, '');
}
