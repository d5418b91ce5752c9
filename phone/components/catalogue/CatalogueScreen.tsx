import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { FirstSteps } from '@/components/home/FirstSteps';
import type { IconName } from '@/components/Icon';
import { AddButton } from '@/components/IconButton';
import { Loaded, type QueryState } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useHomeQuery } from '@/store/api/home';

const stepAfter = { services: 'product', products: 'card' } as const;

interface Props<Entry> {
  subject: 'services' | 'products';
  icon: IconName;
  query: QueryState<Entry[]>;
  list: (entries: Entry[], edit: (entry: Entry) => void) => ReactNode;
  editor: (entry: Entry | undefined, close: () => void) => ReactNode;
}

/** The owner's list of things for sale, with one sheet to add or edit them. */
export function CatalogueScreen<Entry>({ subject, icon, query, list, editor }: Props<Entry>) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ entry?: Entry } | null>(null);
  const steps = useHomeQuery().data?.firstSteps ?? [];
  const add = { label: t(`catalogue.${subject}.add`), onPress: () => setEditing({}) };
  return (
    <Screen
      title={t(`catalogue.${subject}.title`)}
      needs="owner"
      backTo="/shop"
      onRefresh={query.refetch}
      floating={!!query.currentData?.length && <AddButton {...add} />}
    >
      <Loaded query={query}>
        {(entries) =>
          entries.length > 0 ? (
            list(entries, (entry) => setEditing({ entry }))
          ) : (
            <Empty
              icon={icon}
              title={t(`catalogue.${subject}.none`)}
              detail={t(`catalogue.${subject}.noneDetail`)}
              action={add}
            />
          )
        }
      </Loaded>
      {steps[0] === stepAfter[subject] && <FirstSteps remaining={steps} />}
      {editing && editor(editing.entry, () => setEditing(null))}
    </Screen>
  );
}
