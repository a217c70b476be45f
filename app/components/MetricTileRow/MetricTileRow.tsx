import { Children, type ReactElement, type ReactNode } from 'react';

import { EqualWidthRow } from '@/components/EqualWidthRow/EqualWidthRow';

/** Up to three tiles share one line of a phone; more wrap in pairs. */
export function MetricTileRow({ children }: { children: ReactNode }): ReactElement {
  return <EqualWidthRow minChildWidth={Children.toArray(children).length > 3 ? 136 : 88}>{children}</EqualWidthRow>;
}
