import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/List';
import { CustomerLine } from '@/components/members/CustomerLine';
import { memberLink } from '@/components/members/links';
import { useCustomerSearch } from '@/components/members/useCustomerSearch';
import { Screen } from '@/components/Screen';

const scan = () => router.push('/scan');

function Customers() {
  const { t } = useTranslation();
  const { q, query, box } = useCustomerSearch();
  const empty = q ? (
    <Empty icon="search" title={t('members.noMatch')} detail={t('members.noMatchWhy')} />
  ) : (
    <Empty
      icon="people-outline"
      title={t('members.none')}
      action={{ label: t('members.scan'), icon: 'scan', onPress: scan }}
    />
  );
  return (
    <PagedList
      query={query}
      header={box}
      empty={empty}
      renderItem={(customer) => (
        <CustomerLine customer={customer} onPress={() => router.push(memberLink(customer.id))} />
      )}
    />
  );
}

export default function CustomersTab() {
  const { t } = useTranslation();
  const add = (
    <IconButton
      icon="add"
      variant="lime"
      label={t('members.newVehicle')}
      onPress={() => router.push('/vehicles/new')}
    />
  );
  return (
    <Screen tab title={t('common.tabs.customers')} needs="customers" scroll={false} action={add}>
      <Customers />
    </Screen>
  );
}
