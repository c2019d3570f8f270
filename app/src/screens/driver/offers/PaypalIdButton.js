import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';

/** Leads to the screen where the PayPal ID is set. */
export function PaypalIdButton(props) {
  const navigation = useNavigation();
  return (
    <Button compact variant="neutral" onPress={() => navigation.navigate('Paypal')} {...props} />
  );
}
