import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { MenuRow } from '../../../components/ui/MenuRow';

export function BaseRow({ driver: { baseName } }) {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="home-outline"
      title={t`Your base`}
      detail={baseName ?? t`Optional. For distances and suggested prices`}
      onPress={() => navigation.navigate('Base')}
    />
  );
}
