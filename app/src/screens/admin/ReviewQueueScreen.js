import { plural, t } from '@lingui/core/macro';
import { formatItalianTime } from '@private-driver/core/words/time';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { PagedList } from '../../components/ui/PagedList';
import { Avatar } from '../../components/files/Picture';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';
import { useReviewQueueInfiniteQuery } from './adminApi';

// No event tells administrators about a new submission.
const POLL_MS = 10_000;

function WaitingDriver({ driver, onPress }) {
  const { status, uncheckedDocuments: count, newPhoto } = driver;
  const time = formatItalianTime(driver.waitingSince, useNow());
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar size={52} name={driver.displayName} path={driver.photoUrl} />
        <View className="flex-1 items-start gap-1">
          <Text variant="strong" className="max-w-full">
            {driver.displayName}
          </Text>
          {status === 'pending' && <Chip label={t`Awaits approval`} />}
          {status !== 'pending' && count > 0 && (
            <Chip
              tone="info"
              label={plural(count, { one: '# new document', other: '# new documents' })}
            />
          )}
          {status !== 'pending' && newPhoto && <Chip tone="info" label={t`New photo`} />}
          <Text variant="small">{t`Since ${time}`}</Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="hint" />
      </View>
    </Card>
  );
}

export function ReviewQueueScreen({ navigation }) {
  const pollingInterval = useIsFocused() ? POLL_MS : 0;
  const query = useReviewQueueInfiniteQuery(undefined, { pollingInterval });

  return (
    <Screen title={t`Review`} subtitle={t`Longest waiting first`} scroll={false}>
      <PagedList
        query={query}
        renderItem={(driver) => (
          <WaitingDriver
            driver={driver}
            onPress={() => navigation.navigate('DriverReview', { driverId: driver.id })}
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t`Nothing to review`}
            message={t`New drivers and new documents appear here.`}
          />
        }
      />
    </Screen>
  );
}
