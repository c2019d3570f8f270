import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { useServerInfoQuery } from '../../store/accountApi';
import { codeDropped } from '../../store/entrance';

/** Leaves a password form for sign-in by code, where codes arrive, with the address typed so far. */
export function CodeInsteadButton({ form, label }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { data: server } = useServerInfoQuery();
  if (!server?.mail) return null;

  function open() {
    dispatch(codeDropped());
    navigation.navigate('Code', { email: form.api.getFieldValue('email') });
  }
  return <Button compact variant="quiet" icon="mail-outline" label={label} onPress={open} />;
}
