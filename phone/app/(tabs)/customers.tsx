import { searchText } from '@carwash/core/search';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { IconButton } from '@/components/IconButton';
import { Column, Inline } from '@/components/Layout';
import { List } from '@/components/List';
import { CustomerFilters } from '@/components/members/CustomerFilters';
import { CustomerLine } from '@/components/members/CustomerLine';
import { useCustomerSearch } from '@/components/members/useCustomerSearch';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useSavedList } from '@/hooks/useSavedList';
import { listed, type Filters, type Listed } from '@/services/saved-search';

const scan = () => router.push('/scan');

function Customers() {
  const { t } = useTranslation();
  const { groups } = useSavedList();
  const [chosen, choose] = useState<Filters>({});
  // A deleted group stops filtering.
  const filters = { ...chosen, groupId: groups.find(({ id }) => id === chosen.groupId)?.id };
  const search = useCustomerSearch(filters);

  // Someone found by their second car must not have the wash put down to their first.
  function open({ id, plates }: Listed) {
    const plate =
      search.term && plates.find((each) => searchText(null, null, [each]).includes(search.term));
    router.push({ pathname: '/customers/[id]', params: { id, ...(plate && { plate }) } });
  }

  const filtered = !!(filters.groupId ?? filters.notSeenDays);
  const advice = search.onlySaved ? 'noMatchSaved' : filtered ? 'noMatchFiltered' : 'noMatchWhy';
  const empty =
    search.term || filtered ? (
      <Empty icon="search" title={t('members.noMatch')} detail={t(`members.${advice}`)} />
    ) : (
      <Empty
        icon="people-outline"
        title={t('members.none')}
        action={{ label: t('members.scan'), icon: 'scan', onPress: scan }}
      />
    );
  return (
    <List
      items={search.found}
      header={
        <Column gap="sm">
          {search.box}
          {/* Idle filters would push the matches under the keyboard. */}
          {(filtered || !search.term) && (
            <CustomerFilters groups={groups} filters={filters} onChange={choose} />
          )}
          {search.status}
        </Column>
      }
      empty={search.settled && empty}
      footer={search.loadingMore && <Skeleton heights={[72]} />}
      onRefresh={search.refresh}
      onEndReached={search.loadMore}
      renderItem={(found) => (
        <CustomerLine
          customer={listed(found)}
          withPhone={!!search.term}
          onPress={() => open(listed(found))}
        />
      )}
    />
  );
}

export default function CustomersTab() {
  const { t } = useTranslation();
  const actions = (
    <Inline gap="sm">
      <IconButton
        icon="pricetags-outline"
        label={t('members.groups.title')}
        onPress={() => router.push('/groups')}
      />
      <IconButton
        icon="add"
        variant="lime"
        label={t('members.newVehicle')}
        onPress={() => router.push('/vehicles/new')}
      />
    </Inline>
  );
  return (
    <Screen
      tab
      title={t('common.tabs.customers')}
      needs="customers"
      scroll={false}
      action={actions}
    >
      <Customers />
    </Screen>
  );
}
