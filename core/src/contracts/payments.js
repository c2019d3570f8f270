import { z } from 'zod';
import { id } from './fields.js';

const paymentStatus = z.enum(['pending', 'paid', 'failed', 'refunded']);

export const orderBody = z.object({ quoteId: id });

/**
 * `problem` says why it failed; `payee` is for the driver to mend. `processing` means that PayPal
 * may hold the money, so no new try is possible. It has two special cases: `checking`, while it is
 * not known whether the payer is charged, and `disputed`, once they have contested the charge.
 */
export const paymentReply = z.object({
  id,
  quoteId: id,
  amountCents: z.int(),
  status: paymentStatus,
  providerRef: z.string().nullable(),
  problem: z.enum(['cancelled', 'declined', 'payee']).nullable(),
  processing: z.boolean(),
  checking: z.boolean(),
  disputed: z.boolean(),
});
export const orderReply = z.object({ id, approvalUrl: z.string() });
export const orderOutcomeReply = z.object({ id, status: paymentStatus, checking: z.boolean() });

/** The pages, under the server's public address, to which PayPal sends the payer back. */
export const PAYPAL_RETURN_PATH = '/payments/paypal/return';
export const PAYPAL_CANCEL_PATH = '/payments/paypal/cancel';
