import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../components/ui/Dialog';
import { passwordOfferAnswered, selectSession } from '../store/session';

/** The first code that proves an address clears its password, so a new one is offered. */
export function PasswordOffer() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  if (!useSelector(selectSession).passwordCleared) return null;

  return (
    <ConfirmDialog
      title="Set a new password?"
      message="Your e-mail address is now confirmed. To keep anyone else out, the earlier password no longer works."
      confirmLabel="Set a password"
      onConfirm={() => navigation.navigate('Password')}
      onClose={() => dispatch(passwordOfferAnswered())}
    />
  );
}
