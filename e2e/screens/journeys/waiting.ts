import type { Journey, Stage } from '../stage';

/** A screen while its calls go unanswered, then after they are refused. */
export function loadingThenFailed(
  name: string,
  calls: RegExp,
  open: (s: Stage) => Promise<void>,
): Journey {
  let refuse: () => void;
  return {
    async [`${name}-loading`](s) {
      await s.newInvestor();
      refuse = await s.stall(calls);
      await open(s);
    },
    async [`${name}-failed`](s) {
      refuse();
      await s.see('ui.retry');
    },
  };
}
