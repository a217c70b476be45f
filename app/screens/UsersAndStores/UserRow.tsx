import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserRead } from '@/api/generated';
import { Avatar } from '@/components/Avatar/Avatar';
import { Badge } from '@/components/Badge/Badge';
import { ListRow } from '@/components/ListRow/ListRow';
import type { Tone } from '@/config/colors';
import { joinDetails } from '@/utils/joinDetails';

const ROLE_TONES: Record<UserRead['role'], Tone> = {
  rep: 'success',
  store_manager: 'info',
  regional: 'accent',
  corporate: 'primary',
  display: 'neutral',
};

interface UserRowProps {
  user: UserRead;
  /** Store and region names by id. */
  scopeNames: Map<string, string>;
  onPress: () => void;
}

export function UserRow({ user, scopeNames, onPress }: UserRowProps): ReactElement {
  const { t } = useTranslation();
  const [firstId = '', ...otherIds] = [...user.store_ids, ...user.region_ids];
  const firstName = scopeNames.get(firstId);
  const scope = firstName && otherIds.length > 0 ? `${firstName} +${otherIds.length}` : firstName;
  const tone = user.disabled ? 'neutral' : ROLE_TONES[user.role];

  function renderBadge(): ReactElement | null {
    if (user.disabled) {
      return <Badge tone="neutral" label={t('manage.users.disabled')} />;
    }
    return user.must_change_password ? <Badge tone="warning" label={t('manage.users.notSignedIn')} /> : null;
  }

  return (
    <ListRow
      leading={
        user.role === 'display' ? (
          <Avatar icon="television" tone={tone} />
        ) : (
          <Avatar name={user.display_name} tone={tone} />
        )
      }
      title={user.display_name}
      subtitle={joinDetails(t(`common.role.${user.role}`), scope)}
      accessory={renderBadge()}
      appearance={user.disabled ? 'dimmed' : 'card'}
      chevron
      onPress={onPress}
    />
  );
}
