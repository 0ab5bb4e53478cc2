export function listWords(spaceSeparatedWords: string): string[] {
  return spaceSeparatedWords.trim().split(/\s+/)
}
