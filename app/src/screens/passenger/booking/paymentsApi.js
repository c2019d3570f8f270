import { api, tripTags } from '../../../store/api';

// Whatever the answer, the payment may have moved, so the trip is read again.
const refreshesTrip = (_reply, _error, { requestId }) => tripTags(requestId);

export const paymentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createOrder: build.mutation({
      query: ({ quoteId }) => ({
        url: '/payments/paypal/order',
        method: 'post',
        data: { quoteId },
        repeatable: true,
      }),
      invalidatesTags: refreshesTrip,
    }),
    /** `exit` is how the payer left PayPal: 'capture' or 'cancel'. */
    finishOrder: build.mutation({
      query: ({ orderId, exit }) => ({
        url: `/payments/paypal/order/${orderId}/${exit}`,
        method: 'post',
        repeatable: true,
      }),
      invalidatesTags: refreshesTrip,
    }),
  }),
});

export const { useCreateOrderMutation, useFinishOrderMutation } = paymentsApi;
