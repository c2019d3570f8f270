import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { AddressSheet } from '../../components/person/AddressSheet';
import { ConfirmDialog } from '../../components/ui/Dialog';
import { useServerInfoQuery } from '../../store/accountApi';
import { offerAnswered, selectSession } from '../../store/session';

/** The first code that proves an address clears its password. */
function PasswordOffer({ onClose }) {
  const navigation = useNavigation();
  return (
    <ConfirmDialog
      title={t`Set a new password?`}
      message={t`Your e-mail address is now confirmed. To keep anyone else out, the earlier password no longer works.`}
      confirmLabel={t`Set a password`}
      onConfirm={() => navigation.navigate('Password')}
      onClose={onClose}
    />
  );
}

/** Signing up with a password proves nothing. The demo needs no proof, so it does not ask. */
function AddressOffer({ onClose }) {
  const { data: server } = useServerInfoQuery();
  if (!server?.mail || server.demo) return null;
  return (
    <AddressSheet
      reason={t`Quotes, requests and bookings reach you by e-mail, so let us check the address with a six-digit code.`}
      onClose={onClose}
    />
  );
}

/** What the way of signing in left to do, over the first screen. */
export function SignInOffer() {
  const dispatch = useDispatch();
  const { offer, user } = useSelector(selectSession);
  const close = () => dispatch(offerAnswered());
  if (offer === 'password') return <PasswordOffer onClose={close} />;
  return offer === 'address' && !user.emailProved && <AddressOffer onClose={close} />;
}
