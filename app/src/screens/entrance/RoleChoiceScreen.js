import { roleChoiceBody } from '@private-driver/core/contracts';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { FormControl, SubmitButton } from '../../components/ui/Form';
import { IconTile } from '../../components/ui/Icon';
import { PersonFields } from '../../components/person/PersonFields';
import { FieldNote } from '../../components/ui/TextField';
import { BackButton } from '../../components/ui/TopBar';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signOut, useUpdateMeMutation } from '../../store/accountApi';
import { selectSession } from '../../store/session';
import { EntranceFrame } from './EntranceFrame';

const ROLES = [
  { value: 'passenger', icon: 'person', title: 'Passenger', detail: 'Ask for quotes and book' },
  {
    value: 'driver',
    icon: 'car-sport',
    title: 'Driver',
    detail: 'Answer requests with your price',
  },
];

export function RoleChoiceScreen() {
  const dispatch = useDispatch();
  const { user, inviteCode } = useSelector(selectSession);
  const [updateMe] = useUpdateMeMutation();
  const form = useSchemaForm({
    schema: roleChoiceBody,
    defaultValues: {
      role: null,
      displayName: user.displayName,
      phone: user.phone ?? '',
      kind: user.kind,
    },
    onSubmit: (body) => updateMe({ ...body, inviteCode }).unwrap(),
  });

  return (
    <EntranceFrame
      title="Who are you?"
      lead="You choose your role once. The rest can be changed later."
      back={<BackButton label="Sign out" onPress={() => dispatch(signOut())} />}
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <FormControl form={form} name="role">
        {({ value, onChange, error }) => (
          <View className="gap-2">
            <View role="radiogroup" aria-label="Role" className="gap-2">
              {ROLES.map((role) => (
                <ChoiceRow
                  key={role.value}
                  title={role.title}
                  detail={role.detail}
                  leading={<IconTile name={role.icon} />}
                  chosen={role.value === value}
                  onPress={() => onChange(role.value)}
                />
              ))}
            </View>
            <FieldNote error={error} />
          </View>
        )}
      </FormControl>
      <PersonFields form={form} />
    </EntranceFrame>
  );
}
