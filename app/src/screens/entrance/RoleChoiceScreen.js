import { t } from '@lingui/core/macro';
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
import { useUpdateMeMutation } from '../../store/accountApi';
import { selectInviteCode } from '../../store/entrance';
import { selectUser } from '../../store/session';
import { signOut } from '../../store/tokensToEnd';
import { EntranceFrame } from './EntranceFrame';

const roles = () => [
  { value: 'passenger', icon: 'person', title: t`Passenger`, detail: t`Ask for quotes and book` },
  {
    value: 'driver',
    icon: 'car-sport',
    title: t`Driver`,
    detail: t`Answer requests with your price`,
  },
];

export function RoleChoiceScreen() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const inviteCode = useSelector(selectInviteCode);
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
      title={t`Who are you?`}
      lead={t`You choose your role once. The rest can be changed later.`}
      back={<BackButton label={t`Sign out`} onPress={() => dispatch(signOut())} />}
      footer={<SubmitButton form={form} label={t`Continue`} />}
    >
      <FormControl form={form} name="role">
        {({ value, onChange, error }) => (
          <View className="gap-2">
            <View role="radiogroup" aria-label={t`Role`} className="gap-2">
              {roles().map((role) => (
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
