/** A seedling, the Thai "ton kla", on a square of 100. The icon and splash are drawn from it too. */
export const SEEDLING_PATH =
  'M51 52C51 34 61 23 79 23C79 41 69 52 51 52ZM45 62C30 62 21 53 21 38C36 38 45 47 45 62ZM44.5 78V60C44.5 52 50 44 60 38L62 44C55 49 51.5 54 51.5 61V78A3.5 3.5 0 0 1 44.5 78Z';
