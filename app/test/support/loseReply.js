import axios from 'axios';

/** The server takes the next call with this method, and its reply never arrives. */
export function loseReplyTo(method) {
  const send = axios.Axios.prototype._request;
  const spy = jest
    .spyOn(axios.Axios.prototype, '_request')
    .mockImplementation(async function (call) {
      const reply = await send.call(this, call);
      if (call.method !== method) return reply;
      spy.mockRestore();
      throw new Error('The reply was lost');
    });
}
