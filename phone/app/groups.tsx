import type { Group } from '@carwash/core/api/groups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { AddButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { GroupSheet } from '@/components/members/GroupSheet';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useGroupsQuery } from '@/store/api/groups';

function GroupList({ onOpen }: { onOpen: (group: Group) => void }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useGroupsQuery()}>
      {(groups) =>
        groups.length === 0 ? (
          <Empty
            icon="pricetags-outline"
            title={t('members.groups.none')}
            detail={t('members.groups.noneWhy')}
          />
        ) : (
          <RowGroup>
            {groups.map((group) => (
              <Row
                key={group.id}
                icon="pricetag-outline"
                title={group.name}
                onPress={() => onOpen(group)}
              />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}

export default function Groups() {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Group | 'new' | null>(null);
  return (
    <Screen
      title={t('members.groups.title')}
      needs="customers"
      backTo="/customers"
      floating={<AddButton label={t('members.groups.add')} onPress={() => setOpen('new')} />}
    >
      <GroupList onOpen={setOpen} />
      {open && (
        <GroupSheet group={open === 'new' ? undefined : open} onClose={() => setOpen(null)} />
      )}
    </Screen>
  );
}
