import type { CustomerDetail } from '@carwash/core/api/customers';
import { useMay } from '@/hooks/useMay';
import { useMe } from '@/hooks/useMe';
import { useCustomerQuery } from '@/store/api/customers';
import { useMemberLinkCodeQuery, useUnlinkMemberMutation } from '@/store/api/official-account';
import { LinkRow } from './LinkRow';
import { LinkSheet, renewing, watching } from './LinkSheet';

function CodeSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const code = useMemberLinkCodeQuery({ params: { id } }, renewing);
  const linked = useCustomerQuery({ params: { id } }, watching).currentData?.oaLinked;
  return <LinkSheet whose="member" {...{ code, linked, onClose }} />;
}

export function MemberLink({ customer: { id, oaLinked } }: { customer: CustomerDetail }) {
  const may = useMay();
  const { shop } = useMe();
  const [unlink] = useUnlinkMemberMutation();
  if (!shop?.oaConnected || !may('customers')) return null;
  return (
    <LinkRow
      whose="member"
      linked={oaLinked}
      unlink={() => unlink({ params: { id } }).unwrap()}
      codeSheet={(close) => <CodeSheet id={id} onClose={close} />}
    />
  );
}
