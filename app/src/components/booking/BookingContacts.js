import { t } from '@lingui/core/macro';
import { formatPhone } from '@private-driver/core/phone';
import { View } from 'react-native';
import { ContactButtons } from '../person/ContactButtons';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';

/** How to reach the other party to a booking. `party` names their role. */
export function BookingContacts({ party, binding, ...contacts }) {
  const lines = [
    ['call-outline', formatPhone(contacts.phone)],
    ['mail-outline', contacts.email],
  ].filter(([, text]) => text);

  return (
    <>
      {lines.length > 0 && (
        <View className="gap-1.5">
          {lines.map(([icon, text]) => (
            <Fact key={icon} icon={icon}>
              <Text selectable>{text}</Text>
            </Fact>
          ))}
        </View>
      )}
      <ContactButtons {...contacts} />
      {binding && (
        <Text variant="small">
          {party === 'driver'
            ? t`The booking binds you both. Agree any change or cancellation directly with the driver.`
            : t`The booking binds you both. Agree any change or cancellation directly with the passenger.`}
        </Text>
      )}
    </>
  );
}
