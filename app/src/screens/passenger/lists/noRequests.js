/** The empty state that Home and My Requests share. */
export const NO_REQUESTS = {
  icon: 'receipt-outline',
  title: 'No requests yet',
  message: 'Say where and when. Drivers reply with their prices, and you choose.',
};
