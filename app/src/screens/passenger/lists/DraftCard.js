import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon, IconTile } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useDraft } from '../request/useDraft';
import { useNow } from '../../../hooks/useNow';
import { useOpenStep } from '../request/useOpenStep';
import { stepNeeded } from '../request/readDraft';

/**
 * The unsent request, if there is one. Reading it also loads the directory, so that a browser can
 * suggest places after it has gone offline.
 */
export function DraftCard() {
  const draft = useDraft();
  const openStep = useOpenStep();
  const now = useNow();
  const { fromName, toName } = draft.route?.summary ?? {};
  if (!fromName && !toName) return null;

  return (
    <Card chosen onPress={() => openStep(stepNeeded(draft, draft.route, now))}>
      <View className="flex-row items-center gap-3">
        <IconTile name="create-outline" />
        <View className="flex-1">
          <Text variant="strong">Continue your draft</Text>
          <Text variant="small">{[fromName, toName].filter(Boolean).join(' → ')}</Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="hint" />
      </View>
    </Card>
  );
}
