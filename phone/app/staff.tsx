import type { Invite, StaffMember } from '@carwash/core/api/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Empty } from '@/components/Empty';
import { AddButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { InviteSheet, NewInviteSheet } from '@/components/staff/InviteSheets';
import { PermissionChips } from '@/components/staff/Permissions';
import { StaffSheet } from '@/components/staff/StaffSheet';
import { useMay } from '@/hooks/useMay';
import { useShopTime } from '@/hooks/useShopTime';
import { useInvitesQuery, useStaffQuery } from '@/store/api/staff';

// The owner often has this open while the new colleague types the code.
const REFRESH_MS = 10_000;

const rank = ({ role, active }: StaffMember) => (role === 'owner' ? 0 : active ? 1 : 2);

export default function Staff() {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const may = useMay();
  const watched = {
    skip: !may('owner'),
    pollingInterval: REFRESH_MS,
    skipPollingIfUnfocused: true,
  };
  const staff = useStaffQuery(undefined, watched);
  const invites = useInvitesQuery(undefined, watched);
  const [open, setOpen] = useState<{ adding?: true; invite?: Invite; member?: StaffMember }>({});
  const close = () => setOpen({});
  const pending = invites.currentData ?? [];

  return (
    <Screen
      title={t('home.menu.staff')}
      needs="owner"
      backTo="/shop"
      onRefresh={() => Promise.all([staff.refetch(), invites.refetch()])}
      floating={<AddButton label={t('staff.invite')} onPress={() => setOpen({ adding: true })} />}
    >
      <Loaded query={staff}>
        {(members) =>
          [...members]
            .sort((a, b) => rank(a) - rank(b))
            .map((member) => (
              <Row
                card
                key={member.id}
                left={<Avatar name={member.name} active={member.active} />}
                title={member.name}
                subtitle={member.email}
                onPress={member.role === 'owner' ? undefined : () => setOpen({ member })}
              >
                <PermissionChips {...member} />
              </Row>
            ))
        }
      </Loaded>
      {pending.length > 0 && (
        <Section title={t('staff.pending')}>
          {pending.map((invite) => (
            <Row
              card
              key={invite.id}
              icon="mail-outline"
              title={invite.email}
              subtitle={t('staff.until', { when: moment(invite.expiresAt) })}
              onPress={() => setOpen({ invite })}
            />
          ))}
        </Section>
      )}
      {staff.currentData?.length === 1 && pending.length === 0 && (
        <Empty icon="people-outline" title={t('staff.none')} detail={t('staff.noneDetail')} />
      )}
      {open.adding && <NewInviteSheet onMade={(invite) => setOpen({ invite })} onClose={close} />}
      {open.invite && <InviteSheet invite={open.invite} onClose={close} />}
      {open.member && <StaffSheet member={open.member} onClose={close} />}
    </Screen>
  );
}
