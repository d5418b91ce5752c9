import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useSignOut } from '@/hooks/useSignOut';
import { useMeQuery } from '@/store/api/me';
import { useAppSelector } from '@/store/hooks';
import { activeShopId } from '@/store/slices/session';

const entrances = { signedOut: '/sign-in', noShop: '/welcome', inShop: '/' } as const;
type Stage = keyof typeof entrances;

/** Every route that is not listed belongs to the shop. */
const stagesOfRoute: Record<string, Stage[]> = {
  'sign-in': ['signedOut'],
  welcome: ['noShop'],
  account: ['noShop', 'inShop'],
};

function AwaitingAccount() {
  const { t } = useTranslation();
  const query = useMeQuery(undefined, { refetchOnMountOrArgChange: false });
  const signOut = useSignOut();
  return (
    <Screen tab title="">
      <Loaded query={query} skeleton={[160, 100, 100]}>
        {() => null}
      </Loaded>
      {query.isError && <Button label={t('common.signOut')} variant="plain" onPress={signOut} />}
    </Screen>
  );
}

/** Shows a route only at the stage of signing in that it belongs to. */
export function Gate({ route, children }: { route: string; children: ReactNode }) {
  const { token, me } = useAppSelector((state) => state.session);
  if (token && !me) return <AwaitingAccount />;
  const signedInStage = activeShopId(me) ? 'inShop' : 'noShop';
  const stage = token ? signedInStage : 'signedOut';
  const belongs = (stagesOfRoute[route] ?? ['inShop']).includes(stage);
  return belongs ? children : <Redirect href={entrances[stage]} />;
}
