import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon, IconTile } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useUnsentDraft } from '../request';

/**
 * The unsent request, if there is one. Reading it also loads the directory, so that a browser can
 * suggest places after it has gone offline.
 */
export function DraftCard() {
  const draft = useUnsentDraft();
  if (!draft) return null;

  return (
    <Card chosen onPress={draft.resume}>
      <View className="flex-row items-center gap-3">
        <IconTile name="create-outline" />
        <View className="flex-1">
          <Text variant="strong">{t`Continue your draft`}</Text>
          <Text variant="small">{draft.title}</Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="hint" />
      </View>
    </Card>
  );
}
