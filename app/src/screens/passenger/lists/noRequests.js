import { t } from '@lingui/core/macro';

/** The empty state that Home and My Requests share. */
export const noRequests = () => ({
  icon: 'receipt-outline',
  title: t`No requests yet`,
  message: t`Say where and when. Drivers reply with their prices, and you choose.`,
});
