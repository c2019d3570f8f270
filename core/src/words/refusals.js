import { phrase } from '../language.js';

const REASONS = {
  booked_by_another: phrase('Already booked by another driver'),
  trip_booked: phrase('This trip is already booked'),
  booking_binds: phrase('This trip is booked. Agree any change with the driver'),
  cancelled: phrase('This request was cancelled'),
  expired: phrase('This request has expired'),
  already_cancelled: phrase('This request is already cancelled'),
  already_expired: phrase('This request is already expired'),
  released: phrase('This booking was on hold and has been released'),
  driver_unavailable: phrase('This quote ended when the driver’s account became unavailable'),

  no_quote: phrase('There is no quote yet'),
  quote_sent: phrase('The passenger has not accepted this quote yet'),
  quote_accepted: phrase('This quote is already accepted'),
  quote_booked: phrase('This quote is booked. Agree any change directly'),
  quote_rejected: phrase('This quote is no longer valid'),
  quote_declined: phrase('This quote was declined, which is final'),
  quote_withdrawn: phrase('This quote was withdrawn'),
  not_approved: phrase('Only approved drivers can send quotes'),
  unknown_vehicle: phrase('Choose a vehicle from your fleet'),

  pay_later_promised: phrase('Your quote lets the passenger pay after the trip. Choose Pay Later'),
  no_paypal: phrase('PayPal is not set up on this server. Choose Pay Later'),
  no_paypal_id: phrase('Add your PayPal ID to your profile to be paid in advance'),

  not_on_hold: phrase('This trip is not on hold'),
  not_your_choice: phrase('The other party chooses whether to keep or release this booking'),
  still_away: phrase('The other party is still unavailable. Wait, or release the booking'),
};

/** The sentence for a refusal's `reason`, or for a `closedCode`. */
export const refusalWords = (reason) => REASONS[reason]();
