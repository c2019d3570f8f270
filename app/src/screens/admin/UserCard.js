import { t } from '@lingui/core/macro';
import { formatEmail } from '@private-driver/core/email';
import { formatPhone } from '@private-driver/core/phone';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { StatusChip } from '../../components/ui/Chip';
import { Fact } from '../../components/ui/Fact';
import { RoleChips } from '../../components/person/RoleChips';
import { Text } from '../../components/ui/Text';

export function UserCard({ user, isSelf, onOpen, onSuspendOrRestore }) {
  const name = user.displayName || user.email;

  return (
    <Card>
      <View>
        <Text variant="strong">{name}</Text>
        <Text variant="small">{formatEmail(user.email)}</Text>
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
              label={t`Documents`}
              aria-label={t`Documents of ${name}`}
              onPress={onOpen}
            />
          )}
          <Button
            compact
            variant={user.suspendedAt ? 'secondary' : 'neutral'}
            className="grow"
            label={user.suspendedAt ? t`Restore` : t`Suspend`}
            aria-label={user.suspendedAt ? t`Restore ${name}` : t`Suspend ${name}`}
            onPress={onSuspendOrRestore}
          />
        </View>
      )}
    </Card>
  );
}
