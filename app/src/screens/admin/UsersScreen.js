import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ui/Dialog';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchList';
import { EmptyState } from '../../components/ui/States';
import { useDebounced } from '../../hooks/useDebounced';
import { useRestoreUserMutation, useSuspendUserMutation, useUsersInfiniteQuery } from './adminApi';
import { selectUser } from '../../store/session';
import { ReasonDialog } from './ReasonDialog';
import { UserCard } from './UserCard';

function SuspensionDialog({ user: { id, displayName, email, suspendedAt }, onClose }) {
  const [suspend] = useSuspendUserMutation();
  const [restore] = useRestoreUserMutation();
  const name = displayName || email;

  return suspendedAt ? (
    <ConfirmDialog
      title={t`Restore ${name}?`}
      message={t`They can sign in again. Cancelled requests stay closed. For each booking on hold, the other party chooses whether to keep it.`}
      confirmLabel={t`Restore account`}
      onConfirm={() => restore({ id }).unwrap()}
      onClose={onClose}
    />
  ) : (
    <ReasonDialog
      title={t`Suspend ${name}?`}
      message={t`They are signed out and read your reason. Open requests and quotes are closed. Upcoming bookings go on hold, and the other party is told.`}
      confirmLabel={t`Suspend account`}
      onConfirm={(body) => suspend({ id, ...body }).unwrap()}
      onClose={onClose}
    />
  );
}

export function UsersScreen({ navigation }) {
  const self = useSelector(selectUser);
  const [typed, setTyped] = useState('');
  const [changing, setChanging] = useState(null);
  const query = useUsersInfiniteQuery(useDebounced(typed.trim()));

  return (
    <Screen title={t`Accounts`} scroll={false}>
      <View className="px-4 pt-4">
        <SearchField
          label={t`Search accounts`}
          placeholder={t`Name, e-mail or phone`}
          autoCapitalize="none"
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <PagedList
        query={query}
        renderItem={(user) => (
          <UserCard
            user={user}
            isSelf={user.id === self.id}
            onOpen={() => navigation.navigate('DriverReview', { driverId: user.id })}
            onSuspendOrRestore={() => setChanging(user)}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title={t`No account found`}
            message={t`Try the start of a name, an e-mail address or a phone number.`}
          />
        }
      />
      {changing && <SuspensionDialog user={changing} onClose={() => setChanging(null)} />}
    </Screen>
  );
}
