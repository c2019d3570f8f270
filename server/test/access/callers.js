/**
 * `passenger` and `driver` own whatever a route names. `stranger` is another passenger, `rival`
 * an approved driver who quoted on the same request, and `undecided` has not chosen a role.
 */
export const CALLERS =
  'anonymous suspended undecided stranger passenger rival pending driver admin'.split(' ');

// The status that each caller gets, in the order above. OK is any success or redirect.
export const OK = 'ok';
// prettier-ignore
export const
  ANYONE              = [ OK,  OK,  OK,  OK,  OK,  OK,  OK,  OK,  OK],
  SIGNED_IN           = [401, 403,  OK,  OK,  OK,  OK,  OK,  OK,  OK],
  TRAVELLERS          = [401, 403, 403,  OK,  OK,  OK,  OK,  OK, 403],
  PASSENGERS          = [401, 403, 403,  OK,  OK, 403, 403, 403, 403],
  ITS_PASSENGER       = [401, 403, 403, 404,  OK, 403, 403, 403, 403],
  DRIVERS             = [401, 403, 403, 403, 403,  OK,  OK,  OK, 403],
  UNAPPROVED_DRIVERS  = [401, 403, 403, 403, 403, 409,  OK, 409, 403],
  ITS_RECIPIENTS      = [401, 403, 403, 403, 403,  OK, 404,  OK, 403],
  ITS_DRIVER          = [401, 403, 403, 403, 403, 404, 404,  OK, 403],
  BOTH_PARTIES        = [401, 403, 403, 404,  OK, 404, 404,  OK, 403],
  PUBLIC_PROFILE      = [401, 403, 403,  OK,  OK, 404, 404,  OK,  OK],
  DRIVER_AND_ADMIN    = [401, 403, 403, 404, 404, 404, 404,  OK,  OK],
  APPLICANT_AND_ADMIN = [401, 403, 403, 404, 404, 404,  OK, 404,  OK],
  ADMIN               = [401, 403, 403, 403, 403, 403, 403, 403,  OK];
