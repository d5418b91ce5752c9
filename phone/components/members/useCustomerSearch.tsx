import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextBox } from '@/components/TextBox';
import { useCustomersInfiniteQuery } from '@/store/api/customers';

const TYPING_PAUSE_MS = 250;

/** A search box, and the customers that match it once typing pauses. */
export function useCustomerSearch(limit?: number) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const query = useCustomersInfiniteQuery({ query: { q: q || undefined, limit } });
  const box = (
    <TextBox
      label={t('members.search')}
      placeholder={t('members.search')}
      hideLabel
      icon="search"
      maxLength={60}
      returnKeyType="search"
      value={typed}
      onChangeText={setTyped}
    />
  );
  return { q, query, box };
}
