import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';

/** Leaves a password form for sign-in by code, taking along the address typed so far. */
export function CodeInsteadButton({ form, label }) {
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="quiet"
      icon="mail-outline"
      label={label}
      onPress={() => navigation.navigate('Code', { email: form.api.getFieldValue('email') })}
    />
  );
}
