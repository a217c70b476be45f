import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRepRead } from '@/api/generated';
import { Badge } from '@/components/Badge/Badge';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { StorePicker } from '@/components/StorePicker/StorePicker';
import { REP_STATE_APPEARANCE } from '@/config/appearance';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { RepFloor } from '@/hooks/useRepFloor';
import { useSelectedStore } from '@/hooks/useSelectedStore';

function StateBadge({ rep }: { rep: BoardRepRead }): ReactElement {
  const { t } = useTranslation();
  if (rep.is_blocked) {
    return <Badge dot tone="warning" label={t('rep.queue.blocked')} />;
  }
  const { tone, labelKey } = REP_STATE_APPEARANCE[rep.state];
  return <Badge dot tone={tone} label={t(rep.state === 'pending_accept' ? 'rep.up.badge' : labelKey)} />;
}

export function HomeHeader({ floor: { rep } }: { floor: RepFloor }): ReactElement {
  const { t } = useTranslation();
  const [firstName] = useCurrentUser().display_name.split(' ');
  const { store, stores } = useSelectedStore();
  // A rep is checked in at one store at a time.
  const canChangeStore = stores.length > 1 && (!rep || rep.state === 'off');

  return (
    <PageHeader
      title={t('rep.home.greeting', { name: firstName })}
      subtitle={store?.name}
      actions={canChangeStore ? <StorePicker /> : rep && <StateBadge rep={rep} />}
    />
  );
}
