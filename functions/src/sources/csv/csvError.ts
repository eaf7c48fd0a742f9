/** Invalid input, located by file and, when one line is at fault, by its 1-based number. */
export class CsvError extends Error {
  constructor(filePath: string, lineNumber: number | null, reason: string) {
    super(`${filePath}${lineNumber === null ? '' : `, line ${lineNumber}`}: ${reason}`);
    this.name = 'CsvError';
  }
}
