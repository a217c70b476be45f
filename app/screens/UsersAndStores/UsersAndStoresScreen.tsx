import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { FilterPillGroup } from '@/components/FilterPillGroup/FilterPillGroup';
import { IconButton } from '@/components/IconButton/IconButton';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { Screen } from '@/components/Screen/Screen';
import { fileAccess } from '@/device/files';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useLayout } from '@/hooks/useLayout';
import type { StackScreenProps } from '@/navigation/types';

import { RegionList } from './RegionList';
import { StoreList } from './StoreList';
import { UserList } from './UserList';

const SECTIONS = ['users', 'stores', 'regions'] as const;

export function UsersAndStoresScreen({ navigation, route }: StackScreenProps<'UsersAndStores'>): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isAdmin = useCurrentUser().role === 'corporate';
  const section = (isAdmin && SECTIONS.find((name) => name === route.params?.section)) || 'users';
  const importProps = {
    icon: 'upload',
    label: t('manage.users.import'),
    onPress: () => navigation.navigate('RosterImport'),
  } as const;
  const importButton = isCompact ? (
    <IconButton {...importProps} filled />
  ) : (
    <Button {...importProps} variant="secondary" size="pill" />
  );

  return (
    <Screen scrollable={false}>
      <PageHeader
        title={t('navigation.usersAndStores')}
        subtitle={t(isAdmin ? 'manage.menu.usersAdminHint' : 'manage.menu.usersManagerHint')}
        onBack={navigation.goBack}
        actions={fileAccess && importButton}
      />
      {isAdmin && (
        <FilterPillGroup
          label={t('manage.sections.label')}
          options={SECTIONS.map((value) => ({ value, label: t(`manage.sections.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      )}
      {section === 'users' && <UserList />}
      {section === 'stores' && <StoreList />}
      {section === 'regions' && <RegionList />}
    </Screen>
  );
}
