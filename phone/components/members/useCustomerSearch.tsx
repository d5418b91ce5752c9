import { searchTerm } from '@carwash/core/search';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { TextBox } from '@/components/TextBox';
import { useOnline } from '@/hooks/useOnline';
import { useSavedList } from '@/hooks/useSavedList';
import { useSettled } from '@/hooks/useSettled';
import { isOutOfReach } from '@/services/failures';
import {
  endingsFirst,
  entriesOf,
  exactMatches,
  nearMatches,
  type Entry,
  type Filters,
  type Listed,
} from '@/services/saved-search';
import { useCustomersInfiniteQuery } from '@/store/api/customers';
import { SavedNotice } from './SavedNotice';

const TYPING_PAUSE_MS = 250;
const SHORTEST_NEAR_TERM = 3;
/** The list gets saved customers this many at a time, so that a keystroke lays out few rows. */
const SAVED_PAGE = 200;

/** Null while they are being looked for. An empty `term` has none. */
function useNearMatches(term: string, { groupId, notSeenDays }: Filters): Entry[] | null {
  const { parts } = useSavedList();
  const [found, setFound] = useState({ asked: '', entries: [] as Entry[] });
  const wanted = term.length >= SHORTEST_NEAR_TERM;
  const asked = [term, groupId, notSeenDays].join();
  useEffect(() => {
    if (!wanted) return;
    const stop = new AbortController();
    const among = exactMatches(entriesOf(parts), '', { groupId, notSeenDays });
    void nearMatches(among, term, stop.signal).then(
      (entries) => stop.signal.aborted || setFound({ asked, entries }),
    );
    return () => stop.abort();
  }, [wanted, asked, parts, term, groupId, notSeenDays]);
  if (!wanted) return [];
  return found.asked === asked ? found.entries : null;
}

/**
 * A search box and its customers. The saved list answers each keystroke at once, and the server,
 * which knows everyone, takes over after a pause. Near matches come only when there are no others.
 */
export function useCustomerSearch(filters: Filters = {}) {
  const { t } = useTranslation();
  const online = useOnline();
  const { parts, asOf } = useSavedList();
  const [typed, setTyped] = useState('');
  const [savedShown, setSavedShown] = useState(SAVED_PAGE);
  const q = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const query = useCustomersInfiniteQuery({ query: { ...filters, q: q || undefined } });

  const term = searchTerm(typed);
  const paused = q === typed.trim();
  const onlySaved = !!asOf && (!online || isOutOfReach(query.error));
  const answer = paused && !onlySaved ? query.currentData : undefined;
  const exact: (Entry | Listed)[] = answer
    ? answer.pages.flatMap((page) => endingsFirst(page.items, term))
    : endingsFirst(exactMatches(entriesOf(parts), term, filters), term).slice(0, savedShown);
  const near = useNearMatches(paused && exact.length === 0 ? term : '', filters);
  const found = exact.length > 0 ? exact : (near ?? []);

  function loadMore() {
    if (answer && query.hasNextPage) void query.fetchNextPage();
    else if (!answer && exact.length === savedShown) setSavedShown(savedShown + SAVED_PAGE);
  }

  const box = (
    <TextBox
      label={t('members.search')}
      placeholder={t('members.search')}
      hideLabel
      icon="search"
      maxLength={60}
      returnKeyType="search"
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        setSavedShown(SAVED_PAGE);
      }}
    />
  );
  const status = (
    <>
      {onlySaved && <SavedNotice asOf={asOf} onRetry={query.refetch} />}
      {!onlySaved && (found.length === 0 || query.isError) && (
        <Loaded query={query} skeleton={[84, 84]}>
          {() => null}
        </Loaded>
      )}
      {!!near?.length && <Text tone="muted">{t('members.nearMatches')}</Text>}
    </>
  );
  return {
    box,
    status,
    found,
    term,
    /** No more matches are on their way. */
    settled: paused && near !== null && (onlySaved || !!answer),
    onlySaved,
    refresh: query.refetch,
    loadMore,
    loadingMore: query.isFetchingNextPage,
  };
}
