import { actionsOf } from '@private-driver/core/lifecycle';
import { useEffect, useRef, useState } from 'react';
import { useCreateOrderMutation, useFinishOrderMutation } from './paymentsApi';

/**
 * One try after another at paying a request; the first starts by itself. `order` is set while the
 * payer has one to approve. The outcome is always the request's payment, as the server reads it.
 */
export function useCheckout(request, reloadRequest) {
  const { id: requestId, bookedQuoteId: quoteId, payment } = request;
  const payable = actionsOf('passenger', request).pay;
  const [createOrder] = useCreateOrderMutation();
  const [finishOrder] = useFinishOrderMutation();
  const [{ busy, order, error }, setTry] = useState({ busy: payable });
  const finished = useRef(null);
  const started = useRef(!payable);

  // The server reads earlier orders back first, so a retry can never pay twice.
  async function start() {
    setTry({ busy: true });
    const { data, error } = await createOrder({ requestId, quoteId });
    finished.current = null;
    setTry({ order: data, error });
  }

  async function finish(exit) {
    // A web view reports the same address through two callbacks, and sometimes twice through one.
    if (finished.current === order.id) return;
    finished.current = order.id;
    setTry({ busy: true });
    const { error } = await finishOrder({ requestId, orderId: order.id, exit });
    await reloadRequest();
    setTry({ error });
  }

  useEffect(() => {
    if (started.current) return;
    started.current = true;
    start();
  });

  // An order that was answered in a browser ends without `finish`.
  const failedElsewhere = payment?.status === 'failed' && payment.providerRef === order?.id;
  // A payer may still be at PayPal while the server cannot reach it.
  const isUndecided = payable || payment?.checking;
  return {
    payable,
    busy: isUndecided && busy,
    order: isUndecided && !failedElsewhere ? order : undefined,
    // The payment itself tells of a problem with the payee.
    error: payable && error?.code !== 'payee_problem' ? error : undefined,
    start,
    finish,
  };
}
