import { comparisonTable } from '@private-driver/core/comparison';
import { isLiveQuote } from '@private-driver/core/lifecycle';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StatusChip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { Avatar, VehiclePicture } from '../../../components/files/Picture';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { textScale } from '../../../styles/textScale';
import { typeScale } from '../../../styles/tokens';
import { classes } from '../../../utils/classes';
import { AcceptButton } from './AcceptButton';
import { AcceptedNote } from './AcceptedNote';

const WIDE_WINDOW = 720;
const ROOMY_COLUMN = 110;
/** Four columns on a small phone leave no room for the largest text sizes. */
const DENSE = { maxFontSizeMultiplier: 1.3 };

const PRICE_VARIANTS = ['heading', 'strong', 'body'];
// A digit is about this much of its type size wide, and a cell is this much less than its column.
const DIGIT_WIDTH = 0.56;
const CELL_MARGIN = 8;

/** The largest type in which no price breaks between its digits. */
function priceVariant(cells, columnWidth) {
  const digits = Math.max(...cells.map(({ text }) => text.length));
  const fits = (name) => digits * DIGIT_WIDTH * typeScale[name].size <= columnWidth - CELL_MARGIN;
  return PRICE_VARIANTS.find(fits) ?? 'small';
}

/** The label stands left of the cells in a wide window and over them on a phone: nothing scrolls sideways. */
function Row({ label, wide, className, children }) {
  return (
    <View role="row" className={classes('px-2', wide && 'flex-row items-center', className)}>
      {(wide || label) && (
        <View role={label ? 'rowheader' : 'cell'} className={wide ? 'w-48 px-3' : 'pb-1'}>
          <Text variant={wide ? 'body' : 'small'} tone="muted" className={!wide && 'text-center'}>
            {label}
          </Text>
        </View>
      )}
      <View className={classes('flex-row', wide ? 'flex-1 gap-3' : 'gap-1')}>{children}</View>
    </View>
  );
}

function ColumnHead({ quote: { driver, driverId, status }, wide }) {
  const navigation = useNavigation();
  const gone = !isLiveQuote(status);
  return (
    <View role="columnheader" className="flex-1">
      <Tappable
        accessibilityHint="Opens the profile"
        className="items-center gap-1"
        disabled={!driver.available}
        onPress={() => navigation.navigate('Driver', { driverId })}
      >
        <Avatar path={driver.photoUrl} name={driver.displayName} size={wide ? 56 : 40} />
        <Text
          variant={wide ? 'strong' : 'small'}
          tone="ink"
          numberOfLines={2}
          className="max-w-full text-center"
          {...DENSE}
        >
          {driver.displayName}
        </Text>
        {gone && <StatusChip status={status} />}
      </Tappable>
    </View>
  );
}

function Cell({ cell: { text, note, fault, best }, name, variant, tone = 'ink', children }) {
  return (
    <View
      accessible
      role="cell"
      aria-label={[`${name}: ${text}`, note, best && 'best', fault && 'a problem']
        .filter(Boolean)
        .join(', ')}
      className={classes(
        'flex-1 items-center gap-0.5 rounded-tile py-1.5',
        best && 'bg-success-tint',
        fault && 'bg-danger-tint',
      )}
    >
      {children}
      <Text
        variant={variant}
        tone={fault ? 'danger' : tone}
        className="max-w-full text-center"
        {...DENSE}
      >
        {text}
      </Text>
      {Boolean(note) && (
        <Text variant="small" className="max-w-full px-0.5 text-center" {...DENSE}>
          {note}
        </Text>
      )}
      {(best || fault) && (
        <View className="absolute -top-1 right-0">
          <Icon
            name={best ? 'checkmark-circle' : 'alert-circle'}
            size={14}
            tone={best ? 'success' : 'danger'}
          />
        </View>
      )}
    </View>
  );
}

/** Two to four quotes side by side. The drivers stay above the rows, and Accept below them. */
export function QuoteTable({ request, quotes, onAccept }) {
  const { width } = useWindowDimensions();
  const wide = width >= WIDE_WINDOW;
  const columnWidth = width / textScale() / quotes.length;
  const roomy = columnWidth >= ROOMY_COLUMN;
  const styleOf = (key, cells) =>
    key === 'price'
      ? { tone: 'accent', variant: wide ? 'title' : priceVariant(cells, columnWidth) }
      : { variant: roomy ? 'body' : 'small' };

  return (
    <View className="flex-1">
      <View role="table" aria-label="Quotes side by side" className="flex-1">
        <Row wide={wide} className="border-b border-edge py-2.5">
          {quotes.map((quote) => (
            <ColumnHead key={quote.id} quote={quote} wide={wide} />
          ))}
        </Row>
        <ScrollView role="rowgroup" tabIndex={0} showsVerticalScrollIndicator={false}>
          {comparisonTable(quotes, request).map(({ key, label, cells }) => (
            <Row key={label} label={label} wide={wide} className="border-b border-hairline py-1.5">
              {quotes.map(({ id, driver, vehicle }, column) => (
                <Cell
                  key={id}
                  cell={cells[column]}
                  name={driver.displayName}
                  {...styleOf(key, cells)}
                >
                  {key === 'vehicle' && (
                    <VehiclePicture path={vehicle.photoUrl} width={roomy ? 96 : 66} />
                  )}
                </Cell>
              ))}
            </Row>
          ))}
          {quotes
            .filter(({ message }) => message)
            .map(({ id, driver, message }) => (
              <View key={id} role="row" className="gap-0.5 px-5 py-2.5">
                <Text role="rowheader" variant="small">{`Message from ${driver.displayName}`}</Text>
                <Text role="cell">{message}</Text>
              </View>
            ))}
        </ScrollView>
      </View>
      <View className="gap-2 border-t border-edge px-2 py-3">
        <View className="items-center">
          <AcceptedNote quotes={request.quotes} />
        </View>
        <View className={classes('flex-row', wide ? 'gap-3 pl-48' : 'gap-1')}>
          {quotes.map((quote) => (
            <AcceptButton key={quote.id} quote={quote} onAccept={onAccept} className="flex-1" />
          ))}
        </View>
      </View>
    </View>
  );
}
