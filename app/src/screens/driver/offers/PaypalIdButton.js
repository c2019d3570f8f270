import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';

/** Leads to the Profile tab, where the PayPal ID is set. */
export function PaypalIdButton(props) {
  const navigation = useNavigation();
  const openProfile = () => navigation.popTo('Tabs', { screen: 'Profile' });
  return <Button compact variant="neutral" onPress={openProfile} {...props} />;
}
