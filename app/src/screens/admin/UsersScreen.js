import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ui/Dialog';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchList';
import { EmptyState } from '../../components/ui/States';
import { useRestoreUserMutation, useSuspendUserMutation, useUsersInfiniteQuery } from './adminApi';
import { selectUser } from '../../store/session';
import { ReasonDialog } from './ReasonDialog';
import { UserCard } from './UserCard';

const TYPING_PAUSE_MS = 250;

function StandingDialog({ user: { id, displayName, email, suspendedAt }, onClose }) {
  const [suspend] = useSuspendUserMutation();
  const [restore] = useRestoreUserMutation();
  const name = displayName || email;

  return suspendedAt ? (
    <ConfirmDialog
      title={`Restore ${name}?`}
      message="They can sign in again. Cancelled requests and quotes stay closed."
      confirmLabel="Restore account"
      onConfirm={() => restore({ id }).unwrap()}
      onClose={onClose}
    />
  ) : (
    <ReasonDialog
      title={`Suspend ${name}?`}
      message="They are signed out and read your reason. Open requests and quotes are closed. Bookings stay, and the other party is told."
      confirmLabel="Suspend account"
      onConfirm={(body) => suspend({ id, ...body }).unwrap()}
      onClose={onClose}
    />
  );
}

export function UsersScreen({ navigation }) {
  const self = useSelector(selectUser);
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [changing, setChanging] = useState(null);
  const query = useUsersInfiniteQuery(search);

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <Screen title="Accounts" scroll={false}>
      <View className="px-4 pt-4">
        <SearchField
          label="Search accounts"
          placeholder="Name, e-mail or phone"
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
            onChangeStanding={() => setChanging(user)}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title="No account found"
            message="Try the start of a name, an e-mail address or a phone number."
          />
        }
      />
      {changing && <StandingDialog user={changing} onClose={() => setChanging(null)} />}
    </Screen>
  );
}
