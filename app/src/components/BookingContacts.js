import { View } from 'react-native';
import { ContactButtons } from './ContactButtons';
import { Fact } from './Fact';
import { Text } from './Text';

/** How to reach the other party to a booking. `party` names their role. */
export function BookingContacts({ party, phone, email, onChat, unread }) {
  return (
    <>
      <View className="gap-1.5">
        {Boolean(phone) && (
          <Fact icon="call-outline">
            <Text selectable>{phone}</Text>
          </Fact>
        )}
        {Boolean(email) && (
          <Fact icon="mail-outline">
            <Text selectable>{email}</Text>
          </Fact>
        )}
      </View>
      <ContactButtons phone={phone} email={email} onChat={onChat} unread={unread} />
      <Text variant="small">
        The booking binds you both. Agree any change or cancellation directly with the {party}.
      </Text>
    </>
  );
}
