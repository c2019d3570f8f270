import { plural, t } from '@lingui/core/macro';
import { distinctNames } from '@private-driver/core/comparison';
import { comparisonTable } from '@private-driver/core/words/comparison';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { VehiclePicture } from '../../../components/files/Picture';
import { Pill } from '../../../components/ui/Pills';
import { Text } from '../../../components/ui/Text';
import { textScale } from '../../../styles/textScale';
import { typeScale } from '../../../styles/tokens';
import { classes } from '../../../utils/classes';
import { AcceptButton } from './AcceptButton';
import { AcceptedNote } from './AcceptedNote';
import { Cell, ColumnHead, Row } from './TableParts';
import { TakeBackButton } from './TakeBack';

const WIDE_WINDOW = 720;
const ROOMY_COLUMN = 110;
/** The width that a letter of a driver's name takes, over the two lines that it should keep to. */
const NAME_LETTER_WIDTH = 4;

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

function Message({ quote: { driver, message } }) {
  const { displayName } = driver;
  return (
    <View role="row" className="gap-0.5 px-5 py-2.5">
      <Text role="rowheader" variant="small">{t`Message from ${displayName}`}</Text>
      <Text role="cell">{message}</Text>
    </View>
  );
}

function Decisions({ request, quotes, wide, onAsk }) {
  return (
    <View className="gap-2 border-t border-edge px-2 py-3">
      <View className="items-center">
        <AcceptedNote quotes={request.quotes} />
      </View>
      <View className={classes('flex-row items-end', wide ? 'gap-3 pl-48' : 'gap-1')}>
        {quotes.map((quote) => (
          <View key={quote.id} className="flex-1">
            {quote.status === 'accepted' && <TakeBackButton quote={quote} onAsk={onAsk} />}
            <AcceptButton quote={quote} onAsk={onAsk} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** Two to four quotes side by side, differences first. The drivers stay above the rows, and Accept below. */
export function QuoteTable({ request, quotes, onAsk }) {
  const { width } = useWindowDimensions();
  const [hidesAlike, setHidesAlike] = useState(false);
  const wide = width >= WIDE_WINDOW;
  const columnWidth = width / textScale() / quotes.length;
  const roomy = columnWidth >= ROOMY_COLUMN;
  const styleOf = (key, cells) =>
    key === 'price'
      ? { tone: 'accent', variant: wide ? 'title' : priceVariant(cells, columnWidth) }
      : { variant: roomy ? 'body' : 'small' };

  const names = distinctNames(
    quotes.map(({ driver }) => driver.displayName),
    columnWidth / NAME_LETTER_WIDTH,
  );
  const rows = comparisonTable(quotes, request);
  const alike = rows.filter((row) => row.alike && row.key !== 'price');
  const differing = rows.filter((row) => !alike.includes(row));
  const alikeCount = alike.length;

  return (
    <View className="flex-1">
      <View className="items-end px-2">
        <Pill
          icon="eye-off-outline"
          label={plural(alikeCount, {
            one: 'Hide # row where all agree',
            other: 'Hide # rows where all agree',
          })}
          chosen={hidesAlike}
          onPress={() => setHidesAlike(!hidesAlike)}
        />
      </View>
      <View role="table" aria-label={t`Quotes side by side`} className="flex-1">
        <Row wide={wide} className="border-b border-edge pb-2.5 pt-1">
          {quotes.map((quote, column) => (
            <ColumnHead key={quote.id} quote={quote} name={names[column]} wide={wide} />
          ))}
        </Row>
        <ScrollView role="rowgroup" tabIndex={0} showsVerticalScrollIndicator={false}>
          {(hidesAlike ? differing : [...differing, ...alike]).map(({ key, label, cells }) => (
            <Row key={key} label={label} wide={wide} className="border-b border-hairline py-1.5">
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
            .map((quote) => (
              <Message key={quote.id} quote={quote} />
            ))}
        </ScrollView>
      </View>
      <Decisions request={request} quotes={quotes} wide={wide} onAsk={onAsk} />
    </View>
  );
}
