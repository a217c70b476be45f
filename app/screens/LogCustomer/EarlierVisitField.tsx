import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreRead, UpDetailRead } from '@/api/generated';
import { useListUpPagesInfiniteQuery } from '@/api/pagedQueries';
import { Button } from '@/components/Button/Button';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { ModalPanel } from '@/components/ModalPanel/ModalPanel';
import { PagedList } from '@/components/PagedList/PagedList';
import { PickerField } from '@/components/PickerField/PickerField';
import { SearchField } from '@/components/SearchField/SearchField';
import { UpRow } from '@/components/UpRow/UpRow';
import { useSearchText } from '@/hooks/useSearchText';
import { useStoreDate } from '@/hooks/useStoreDate';
import { formatCalendarDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/joinDetails';

interface EarlierVisitFieldProps {
  store: StoreRead;
  value: UpDetailRead | null;
  disabled: boolean;
  onChange: (up: UpDetailRead | null) => void;
}

function VisitSearch({ store, onChange }: Pick<EarlierVisitFieldProps, 'store' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const { text, setText, search } = useSearchText();
  const today = useStoreDate(store.timezone);
  const query = useListUpPagesInfiniteQuery({ store: store.id, acceptedOnly: true, search });
  return (
    <>
      <SearchField label={t('floor.visits.searchLabel')} value={text} onChangeText={setText} />
      <PagedList
        query={query}
        renderItem={(up) => (
          <UpRow
            up={up}
            timeZone={store.timezone}
            dateFormat={up.business_date === today ? 'time' : 'date'}
            detail={joinDetails(up.assigned_rep_name, up.note, up.rep_note)}
            onPress={() => onChange(up)}
          />
        )}
        emptyMessage={
          <EmptyMessage
            icon="account-search"
            title={t('floor.visits.search.emptyTitle')}
            message={t('floor.visits.search.emptyMessage')}
          />
        }
      />
    </>
  );
}

export function EarlierVisitField({ store, value, disabled, onChange }: EarlierVisitFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectVisit = (up: UpDetailRead | null): void => {
    setIsOpen(false);
    onChange(up);
  };
  const describeVisit = (up: UpDetailRead): string => {
    const date = formatCalendarDate(up.business_date, 'monthDay');
    return joinDetails(up.customer_label, t('floor.log.earlierVisitWith', { date, name: up.assigned_rep_name }));
  };

  return (
    <>
      <PickerField
        label={t('floor.log.earlierVisit')}
        placeholder={t('floor.log.earlierVisitPlaceholder')}
        hint={value ? undefined : t('floor.log.earlierVisitHint')}
        icon="magnify"
        valueLabel={value ? describeVisit(value) : undefined}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalPanel
          visible
          scrollable={false}
          title={t('floor.log.earlierVisit')}
          subtitle={t('floor.log.earlierVisitSubtitle')}
          footer={
            <Button variant="secondary" label={t('floor.log.noEarlierVisit')} onPress={() => selectVisit(null)} />
          }
          onClose={() => setIsOpen(false)}
        >
          <VisitSearch store={store} onChange={selectVisit} />
        </ModalPanel>
      )}
    </>
  );
}
