import { useMay } from '@/hooks/useMay';
import { useOnline } from '@/hooks/useOnline';
import { useSavedList } from '@/hooks/useSavedList';
import { useSettled } from '@/hooks/useSettled';
import { isOutOfReach } from '@/services/failures';
import { savedMember } from '@/services/saved-search';
import { useCustomerQuery } from '@/store/api/customers';

const PATIENCE_MS = 1500;

/** A member from the server. While that is out of reach, the phone's newest copy and its `asOf`. */
export function useMember(id: string) {
  const may = useMay();
  const online = useOnline();
  const saved = useSavedList();
  const query = useCustomerQuery({ params: { id } }, { skip: !may('lookUp') });
  const waited = useSettled(true, PATIENCE_MS, false);
  const { currentData, error, fulfilledTimeStamp = 0 } = query;

  const unanswered = error ? isOutOfReach(error) : !online || (waited && !currentData);
  if (!unanswered) return { query, member: error ? undefined : currentData };

  const heard = { member: currentData, asOf: new Date(fulfilledTimeStamp).toISOString() };
  const listed = { member: savedMember(saved.parts, id), asOf: saved.asOf ?? '' };
  const newest = listed.member && (!currentData || listed.asOf > heard.asOf) ? listed : heard;
  return { query, member: newest.member, asOf: newest.member && newest.asOf };
}
