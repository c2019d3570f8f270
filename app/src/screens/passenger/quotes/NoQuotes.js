import { plural, t } from '@lingui/core/macro';
import { formatEmail } from '@private-driver/core/email';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { NotificationOffer } from '../../../components/person/NotificationOffer';
import { Callout } from '../../../components/ui/Callout';
import { EmptyState } from '../../../components/ui/States';
import { useServerInfoQuery } from '../../../store/accountApi';
import { selectUser } from '../../../store/session';

function ClosingNote() {
  const { data: server } = useServerInfoQuery();
  const user = useSelector(selectUser);
  if (!server?.mail || !user.emailProved || !user.mailNotices) return null;
  const email = formatEmail(user.email);
  return (
    <Callout
      icon="mail-outline"
      title={t`You may close the app`}
      message={t`You will get an e-mail at ${email} when quotes arrive.`}
    />
  );
}

/** What stands in for an open request's list while no quote has come, or none passes the filters. */
export function NoQuotes({ request: { quotes, recipientCount }, order, onMoreDrivers }) {
  if (quotes.length > 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t`No quote passes these filters`}
        action={{ label: t`Show all quotes`, variant: 'secondary', onPress: order.clearFilters }}
      />
    );
  }
  const drivers = plural(recipientCount, { one: '# driver', other: '# drivers' });
  return (
    <View className="w-full max-w-column grow gap-3 self-center">
      <EmptyState
        icon="hourglass-outline"
        title={t`No quotes yet`}
        message={t`Your request went to ${drivers}. Each quote appears here as it is sent, and you owe nothing until you accept one and its driver confirms.`}
        action={{
          label: t`Send to more drivers`,
          icon: 'paper-plane-outline',
          variant: 'secondary',
          onPress: onMoreDrivers,
        }}
      />
      <ClosingNote />
      <NotificationOffer />
    </View>
  );
}
