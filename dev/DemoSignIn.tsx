import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { MenuRow } from '@/components/MenuRow/MenuRow';
import { Section } from '@/components/Section/Section';
import type { SignInFooterProps } from '@/hooks/useAppDependencies';

import demo from './accounts.json';

export function DemoSignIn({ onSignIn, disabled }: SignInFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title="Demo accounts">
      <MenuGroup>
        {demo.accounts.map(({ auth_subject, display_name, role }) => (
          <MenuRow
            key={auth_subject}
            icon="account"
            label={display_name}
            hint={t(`common.role.${role as Role}`)}
            disabled={disabled}
            onPress={() => onSignIn({ auth_subject, password: demo.password })}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
