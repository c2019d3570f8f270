import { formatPhone } from '@private-driver/core/phone';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { StatusChip } from '../../components/ui/Chip';
import { Fact } from '../../components/ui/Fact';
import { RoleChips } from '../../components/person/RoleChips';
import { Text } from '../../components/ui/Text';

export function UserCard({ user, isSelf, onOpen, onChangeStanding }) {
  const name = user.displayName || user.email;
  const verb = user.suspendedAt ? 'Restore' : 'Suspend';

  return (
    <Card>
      <View>
        <Text variant="strong">{name}</Text>
        <Text variant="small">{user.email}</Text>
        {Boolean(user.phone) && <Text variant="small">{formatPhone(user.phone)}</Text>}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <RoleChips user={user} />
        {user.suspendedAt && <StatusChip status="suspended" />}
      </View>
      {user.suspendedAt && <Fact icon="ban-outline">{user.suspensionReason}</Fact>}
      {!isSelf && (
        <View className="flex-row flex-wrap gap-2">
          {user.role === 'driver' && (
            <Button
              compact
              variant="neutral"
              className="grow"
              label="Documents"
              aria-label={`Documents of ${name}`}
              onPress={onOpen}
            />
          )}
          <Button
            compact
            variant={user.suspendedAt ? 'secondary' : 'neutral'}
            className="grow"
            label={verb}
            aria-label={`${verb} ${name}`}
            onPress={onChangeStanding}
          />
        </View>
      )}
    </Card>
  );
}
