import { t } from '@lingui/core/macro';
import { isLiveQuote } from '@private-driver/core/lifecycle';
import { modelsLine, roomLine, unitPrice, vehiclesLine } from '@private-driver/core/words/terms';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Rating } from '../../../components/driver/Rating';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useNarrow } from '../../../styles/useNarrow';
import { classes } from '../../../utils/classes';
import { AcceptButton } from './AcceptButton';
import { Highlights } from './Highlights';
import { QuoteCard } from './QuoteCard';
import { CompareTick, Portrait, Price, Tags } from './RowParts';
import { TakeBack } from './TakeBack';

/** The driver, the vehicle and the highlights, which unfold the row. A name is never cut short. */
function Summary({ quote, oneLine, unfolded, onUnfold, ...highlights }) {
  const { id, driver, message } = quote;
  return (
    <Tappable
      aria-expanded={unfolded}
      className={classes('flex-1', oneLine && 'flex-row items-center gap-4')}
      onPress={() => onUnfold(id, !unfolded)}
    >
      <View className={oneLine ? 'w-[38%]' : undefined}>
        <Text role="heading" aria-level={2} className="font-bold">
          {driver.displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Rating driver={driver} />
          {!oneLine && (
            <Text variant="small" className="max-w-full">
              {modelsLine(quote)}
            </Text>
          )}
          {highlights.showsTerms && Boolean(message) && (
            <View accessible role="img" aria-label={t`Has a message`}>
              <Icon name="chatbox-ellipses" size={14} tone="info" />
            </View>
          )}
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={14} tone="accent" />
        </View>
      </View>
      {oneLine && (
        <View className="w-[24%]">
          <Text variant="small" tone="ink">
            {vehiclesLine(quote)}
          </Text>
          <Text variant="small">{roomLine(quote)}</Text>
        </View>
      )}
      <Highlights quote={quote} className={oneLine && 'flex-1'} {...highlights} />
    </Tappable>
  );
}

function OneLine({ tick, portrait, summary, price, accept }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-row">
        {tick}
        {portrait}
      </View>
      {summary}
      <View className="w-28">{price}</View>
      {accept && <View className="w-28">{accept}</View>}
    </View>
  );
}

function Columns({ tick, portrait, summary, price, accept }) {
  return (
    <View className="flex-row gap-2.5">
      <View>
        {portrait}
        {tick}
      </View>
      {summary}
      <View className="w-[5.5rem] justify-between pt-1">
        {price}
        {accept}
      </View>
    </View>
  );
}

function Stacked({ tick, portrait, summary, price, accept }) {
  return (
    <View className="gap-1 pt-1">
      <View className="flex-row gap-2.5">
        {portrait}
        {summary}
      </View>
      <View className="flex-row items-center gap-2.5">
        {tick}
        <View className="flex-1">{price}</View>
        {accept && <View className="w-[5.5rem]">{accept}</View>}
      </View>
    </View>
  );
}

/** Its props keep their identity from one refetch to the next, so only a changed row is redrawn. */
export const QuoteRow = memo(function QuoteRow({
  quote,
  trip,
  commonKeys,
  oneLine,
  isOpen,
  ticked,
  unfolded,
  onTick,
  onUnfold,
  onAsk,
  ...tags
}) {
  const { requestId, driverId, driver, status } = quote;
  const { displayName } = driver;
  const navigation = useNavigation();
  const onPhone = useNarrow() ? Stacked : Columns;
  const Layout = oneLine ? OneLine : onPhone;
  const showsTerms = isOpen || status === 'booked';
  const openProfile = () => navigation.navigate('Driver', { driverId, requestId });

  return (
    <View
      role="article"
      aria-label={t`Quote from ${displayName}`}
      className={classes(
        'rounded-field border px-2.5',
        oneLine ? 'py-1' : 'pb-2 pt-2.5',
        isLiveQuote(status) ? 'bg-card' : 'bg-sheet',
        ticked ? 'border-accent' : 'border-hairline',
      )}
    >
      <Layout
        tick={isOpen && <CompareTick quote={quote} ticked={ticked} onTick={onTick} />}
        portrait={<Portrait driver={driver} onPress={openProfile} />}
        summary={
          <Summary {...{ quote, trip, commonKeys, showsTerms, oneLine, unfolded, onUnfold }} />
        }
        price={<Price quote={quote} note={oneLine && unitPrice(quote, trip)} />}
        accept={
          isOpen && (
            <AcceptButton
              quote={quote}
              variant={unfolded ? 'primary' : 'secondary'}
              onAsk={onAsk}
            />
          )
        }
      />
      <Tags quote={quote} oneLine={oneLine} {...tags} />
      {status === 'accepted' && <TakeBack quote={quote} onAsk={onAsk} />}
      {unfolded && (
        <QuoteCard quote={quote} trip={trip} showsTerms={showsTerms} onProfile={openProfile} />
      )}
    </View>
  );
});
