import { expect, test } from 'vitest';
import { scoreSuitability } from '..';

const answersTotalling = (score) =>
  Array.from({ length: 10 }, (_, index) => Math.floor((score + index) / 10));

test.each([
  [10, 1],
  [14, 1],
  [15, 2],
  [21, 2],
  [22, 3],
  [29, 3],
  [30, 4],
  [36, 4],
  [37, 5],
  [40, 5],
])('a score of %i is level %i', (score, riskLevel) => {
  expect(scoreSuitability(answersTotalling(score))).toEqual({ score, riskLevel });
});

test.each([[[]], [[null]], [[0]], [[5]], [[1.5]], [[1, 1]]])(
  'nine answers and %j have no score',
  (rest) => {
    expect(scoreSuitability([...Array(9).fill(2), ...rest])).toBeNull();
  },
);
