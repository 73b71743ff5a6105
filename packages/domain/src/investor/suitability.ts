export const SUITABILITY_QUESTION_COUNT = 10;
export const SUITABILITY_CHOICE_COUNT = 4;
export const CRYPTO_MIN_RISK_LEVEL = 4;

const RISK_SCORE_VALID_YEARS = 2;

/** The lowest total of levels 2 to 5, as on the Thai fund industry's form. */
const LEVEL_THRESHOLDS = [15, 22, 30, 37];

/** Each answer scores 1 to 4, the boldest 4. Null until all ten are answered. */
export function scoreSuitability(
  answers: readonly (number | null | undefined)[],
): { score: number; riskLevel: number } | null {
  const scores = answers.filter(
    (answer): answer is number =>
      typeof answer === 'number' &&
      Number.isInteger(answer) &&
      answer >= 1 &&
      answer <= SUITABILITY_CHOICE_COUNT,
  );
  if (scores.length !== SUITABILITY_QUESTION_COUNT || scores.length !== answers.length) return null;
  const score = scores.reduce((total, answer) => total + answer, 0);
  return { score, riskLevel: 1 + LEVEL_THRESHOLDS.filter((lowest) => score >= lowest).length };
}

export function riskScoreExpiresAt(scoredAt: Date | string): Date {
  const expiry = new Date(scoredAt);
  expiry.setUTCFullYear(expiry.getUTCFullYear() + RISK_SCORE_VALID_YEARS);
  return expiry;
}

export function isRiskScoreExpired(scoredAt: Date | string, now: Date): boolean {
  return now > riskScoreExpiresAt(scoredAt);
}

export function isAboveRiskLevel(
  instrumentLevel: number | null,
  userLevel: number | null,
): boolean {
  return (instrumentLevel ?? 0) > (userLevel ?? 0);
}
