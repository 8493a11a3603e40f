import { ROLE_LABELS } from '@thrum/core/clinical';
import type { ClinicMember } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/atoms/Avatar';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useClinic } from '@/store/contexts';
import { sizes } from '@/theme/layout';
import { listMemberChanges, MemberChangeDialog, type MemberChange } from './MemberChangeDialog';

/** A row opens the changes that the signed-in user may make to that member. */
export function MemberList(): ReactElement {
  const { user, members } = useClinic();
  const memberSheet = useDialogControl<ClinicMember>();
  const changeDialog = useDialogControl<MemberChange>();

  function describeMember({ id, role, isClinicCreator }: ClinicMember): string {
    return joinParts([ROLE_LABELS[role], isClinicCreator && 'Creator', id === user.id && 'You']);
  }

  return (
    <>
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.id}
            size="input"
            title={member.displayName}
            subtitle={describeMember(member)}
            leading={<Avatar name={member.displayName} size={sizes.iconTile} />}
            onPress={
              listMemberChanges(user, member).length > 0
                ? () => memberSheet.open(member)
                : undefined
            }
          />
        ))}
      </ListCard>
      {memberSheet.isOpen && (
        <BottomSheet
          title={memberSheet.value.displayName}
          subtitle={describeMember(memberSheet.value)}
          onClose={memberSheet.close}
        >
          <ListCard>
            {listMemberChanges(user, memberSheet.value).map((change) => (
              <ListRow
                key={change.label}
                icon={change.icon}
                title={change.label}
                isDestructive={change.isDestructive}
                onPress={() => memberSheet.close(() => changeDialog.open(change))}
              />
            ))}
          </ListCard>
        </BottomSheet>
      )}
      {changeDialog.isOpen && (
        <MemberChangeDialog change={changeDialog.value} onClose={changeDialog.close} />
      )}
    </>
  );
}
