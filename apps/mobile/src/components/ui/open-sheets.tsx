// The sheet library only draws over the app. A screen reader or a keyboard could still reach
// what lies beneath, so that is shut off here.
import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { screenReader } from '@/device/screen-reader';
import { Coverable } from './Coverable';

/** The lowest comes first. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

export const isSheetOpen = (): boolean => useOpenSheets.getState().ids.length > 0;

/** Counts a sheet among the open ones, and says whether it is the topmost. */
export function useTopSheet(open: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!open) return;
    const returnToOpener = screenReader.markPlace();
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
      returnToOpener();
    };
  }, [id, open]);
  return useOpenSheets(({ ids }) => ids.at(-1) === id);
}

export function BeneathSheets({ children }: { children: ReactNode }) {
  return (
    <Coverable covered={useOpenSheets(({ ids }) => ids.length > 0)} className="flex-1">
      {children}
    </Coverable>
  );
}
