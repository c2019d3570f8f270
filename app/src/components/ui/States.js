import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Pulse } from './Motion';
import { Text } from './Text';

/** Pulsing blocks where cards are about to be. */
export function Waiting({ blocks = 3 }) {
  return (
    <Pulse role="progressbar" aria-label={t`Loading`}>
      <View className="gap-3">
        {Array.from({ length: blocks }, (_, index) => (
          <View key={index} className="h-28 rounded-card bg-card" />
        ))}
      </View>
    </Pulse>
  );
}

/** `action` holds the props of the one button that says what to do next. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <Icon name={icon} size={60} tone="outline" />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" className="w-full max-w-xs text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-4" {...action} />}
    </View>
  );
}

/** What stands in for a query that has no data: waiting blocks, or its failure with a retry. */
export function Unloaded({ query }) {
  if (!query.error || query.isFetching) return <Waiting />;
  return (
    <EmptyState
      icon={query.error.status ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={query.error.message}
      action={{ label: t`Try again`, variant: 'secondary', onPress: query.refetch }}
    />
  );
}

/** Renders `children(data)` once there is data, saved data too unless the server says it is gone. */
export function Loaded({ query, children }) {
  const isGone = query.error?.status === 404;
  if (query.currentData !== undefined && !isGone) return children(query.currentData);
  return (
    <View className="grow p-4">
      <Unloaded query={query} />
    </View>
  );
}
