import type { ReactElement, ReactNode } from 'react';

import { EqualWidthRow } from '@/components/EqualWidthRow/EqualWidthRow';

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <EqualWidthRow minChildWidth={132}>{children}</EqualWidthRow>;
}
