import { t } from '@lingui/core/macro';
import { shownName } from '@private-driver/core/places/names';
import { useNavigation } from '@react-navigation/native';
import { MenuRow } from '../../../components/ui/MenuRow';

export function BaseRow({ driver: { baseName } }) {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="home-outline"
      title={t`Your base`}
      detail={shownName(baseName) ?? t`Optional. For distances and suggested prices`}
      onPress={() => navigation.navigate('Base')}
    />
  );
}
