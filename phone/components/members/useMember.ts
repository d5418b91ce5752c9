import { useMay } from '@/hooks/useMay';
import { useOnline } from '@/hooks/useOnline';
import { useSavedList } from '@/hooks/useSavedList';
import { useSettled } from '@/hooks/useSettled';
import { isOutOfReach } from '@/services/failures';
import { savedMember } from '@/services/saved-search';
import { useCustomerQuery } from '@/store/api/customers';

const PATIENCE_MS = 1500;

/** The server's answer, and the saved copy to show in its place while the server is out of reach. */
export function useMember(id: string) {
  const may = useMay();
  const online = useOnline();
  const { parts, asOf } = useSavedList();
  const query = useCustomerQuery({ params: { id } }, { skip: !may('lookUp') });
  const waited = useSettled(true, PATIENCE_MS, false);

  const unanswered = query.error
    ? isOutOfReach(query.error)
    : !query.currentData && (waited || !online);
  const isNewer =
    asOf && (!query.currentData || Date.parse(asOf) > (query.fulfilledTimeStamp ?? 0));
  const member = unanswered && isNewer ? savedMember(parts, id) : undefined;
  return { query, saved: member && asOf ? { member, asOf } : undefined };
}
