import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Fact } from '../../../components/ui/Fact';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { sorts } from './QuoteControls';

function CommonTerms({ terms }) {
  return (
    <View className="rounded-field border border-hairline bg-sheet p-3">
      <Section title={t`In every quote`}>
        <View className="flex-row flex-wrap gap-x-5 gap-y-1.5">
          {terms.map(({ key, line }) => (
            <Fact key={key} icon="checkmark" tone="success">
              {line}
            </Fact>
          ))}
        </View>
      </Section>
    </View>
  );
}

/** Below the list: the terms that the rows leave out as common to all, and how they are sorted. */
export function ListNotes({ sort, common, onMoreDrivers }) {
  return (
    <View className="gap-3">
      {common.length > 0 && <CommonTerms terms={common} />}
      <Text variant="small" className="text-center">
        {sorts().find(({ value }) => value === sort).explanation}
      </Text>
      <Button
        compact
        variant="neutral"
        className="self-center"
        icon="paper-plane-outline"
        label={t`Send to more drivers`}
        onPress={onMoreDrivers}
      />
    </View>
  );
}
