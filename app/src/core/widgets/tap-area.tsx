import type { ReactNode } from 'react';
import { Tap, type TapProps } from './tap';

/**
 * Lets a finger press words that a screen reader should read one by one. A
 * button nearby must do the same.
 */
export function TapArea(props: TapProps): ReactNode {
  return <Tap role={undefined} accessible={false} tabIndex={-1} {...props} />;
}
