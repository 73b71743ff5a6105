import type { ComponentType } from 'react';

export interface ScreenEntry {
  /** Takes no props; it reads its params with `useParams`. */
  component: ComponentType;
  /** Its address on the web and in a deep link, such as `orders/:orderId`. */
  path: string;
  /** Details slide in from the side; flows that move money rise from the bottom. */
  enter?: 'bottom';
  /** Screens are for the signed-in unless they say otherwise. */
  access?: 'signed-out' | 'any';
}

/** The screens of one folder under screens/, by route name. */
export type Area<Params> = Record<keyof Params, ScreenEntry>;
