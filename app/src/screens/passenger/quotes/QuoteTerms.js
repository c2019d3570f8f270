import { t } from '@lingui/core/macro';
import { papersValid } from '@private-driver/core/comparison';
import {
  isBenefit,
  papersLines,
  recommendedLine,
  roomLine,
  shortfallsOf,
  speaksLine,
  termsOf,
  vehiclesLine,
} from '@private-driver/core/words/terms';
import { View } from 'react-native';
import { VehiclePicture } from '../../../components/files/Picture';
import { Fact } from '../../../components/ui/Fact';
import { Text } from '../../../components/ui/Text';
import { useNarrow } from '../../../styles/useNarrow';

function Vehicle({ quote, trip, small }) {
  const shortfalls = shortfallsOf(quote, trip);
  return (
    <View className="flex-row items-center gap-3">
      <VehiclePicture path={quote.vehicle.photoUrl} width={small ? 68 : 96} />
      <View className="flex-1">
        <Text>{vehiclesLine(quote)}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="small" className="max-w-full">
            {roomLine(quote)}
          </Text>
          <Text
            variant="small"
            tone={shortfalls.length ? 'danger' : 'success'}
            className="max-w-full"
          >
            {shortfalls.join(' · ') || t`Fits your party`}
          </Text>
        </View>
      </View>
    </View>
  );
}

const joined = (terms) => terms.map(({ line }) => line).join(' · ');

/**
 * Everything that a quote promises apart from its price, and all that it leaves out, held against
 * this trip. When `dense`, for a dialog, what is included runs on in one paragraph.
 */
export function QuoteTerms({ quote, trip, dense = false }) {
  const { driver, message } = quote;
  const narrow = useNarrow();
  const terms = termsOf(quote, trip);
  const several = terms.find(({ key }) => key === 'vehicles');
  const benefits = terms.filter((term) => isBenefit(term) && term !== several);
  const cautions = terms.filter(({ caution }) => caution);
  const silent = terms.filter((term) => !term.stated && !term.caution);
  const included = dense ? [joined(benefits)] : benefits.map(({ line }) => line);

  const facts = [
    papersValid(quote)
      ? ['shield-checkmark', 'success', papersLines(quote, trip)]
      : ['alert-circle', 'danger', papersLines(quote, trip)],
    ['information-circle', 'info', [several?.line]],
    ['remove-circle-outline', 'accent', cautions.map(({ line }) => line)],
    ['checkmark', 'success', included],
    ['language', 'muted', [speaksLine(driver)]],
    ['ribbon', 'info', [!dense && recommendedLine(driver)]],
  ];

  return (
    <View className={dense ? 'gap-2' : 'gap-3'}>
      <Vehicle quote={quote} trip={trip} small={dense || narrow} />
      {Boolean(message) && (
        <View className="border-l-2 border-edge pl-3">
          <Text>{message}</Text>
        </View>
      )}
      <View className={dense ? 'gap-1' : 'gap-1.5'}>
        {facts.flatMap(([icon, tone, lines]) =>
          lines.filter(Boolean).map((line) => (
            <Fact key={line} icon={icon} tone={tone}>
              {line}
            </Fact>
          )),
        )}
      </View>
      {silent.length > 0 && <Text variant="small">{joined(silent)}</Text>}
    </View>
  );
}
