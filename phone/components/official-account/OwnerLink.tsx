import {
  useOfficialAccountQuery,
  useOwnerLinkCodeQuery,
  useUnlinkOwnerMutation,
} from '@/store/api/official-account';
import { LinkRow } from './LinkRow';
import { LinkSheet, renewing, watching } from './LinkSheet';

function CodeSheet({ onClose }: { onClose: () => void }) {
  const code = useOwnerLinkCodeQuery(undefined, renewing);
  const linked = useOfficialAccountQuery(undefined, watching).currentData?.ownerLinked;
  return <LinkSheet whose="owner" {...{ code, linked, onClose }} />;
}

export function OwnerLink({ linked }: { linked: boolean }) {
  const [unlink] = useUnlinkOwnerMutation();
  return (
    <LinkRow
      whose="owner"
      linked={linked}
      unlink={() => unlink().unwrap()}
      codeSheet={(close) => <CodeSheet onClose={close} />}
    />
  );
}
