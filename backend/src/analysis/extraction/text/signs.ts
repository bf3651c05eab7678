/** A piece of evidence, and what it adds to a score when it applies. */
export type Sign<Subject> = [score: number, applies: (subject: Subject) => boolean];

export function sumSigns<Subject>(signs: Sign<Subject>[], subject: Subject): number {
  return signs.reduce((sum, [score, applies]) => (applies(subject) ? sum + score : sum), 0);
}
