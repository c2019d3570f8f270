import { t } from '@lingui/core/macro';
import { i18n, LANGUAGES } from '@private-driver/core/language';
import { formatDay } from '@private-driver/core/words/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useImperativeHandle, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { colors } from '../../styles/tokens';
import { classes } from '../../utils/classes';
import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

// A picker only chooses what a calendar or a clock reads, so it stays in the device's zone and the
// caller says which zone that reading is in. Given a `timeZoneName`, Android would still draw its
// first and last day in the device's zone, and a skipped hour would be moved unasked.
const MODES = {
  date: {
    icon: 'calendar-outline',
    display: 'inline',
    pattern: 'yyyy-MM-dd',
    toDate: (day) => new Date(`${day}T12:00`),
    show: (day) => formatDay(day, 'weekdayDate'),
    start: (min) => min ?? format(Date.now(), 'yyyy-MM-dd'),
  },
  time: {
    icon: 'time-outline',
    display: 'spinner',
    pattern: 'HH:mm',
    toDate: (time) => new Date(`2021-01-12T${time}`),
    show: (time) => time,
    start: () => '10:00',
  },
};

const InlineFrame = ({ children }) => <View>{children}</View>;

/** Inside a sheet or a dialog it must be `inline`: on iOS a Modal within a Modal can freeze. */
export function PickerInput({ mode, label, value, onChange, min, max, inline, className, ref }) {
  const Frame = inline ? InlineFrame : Sheet;
  const { icon, display, pattern, toDate, show, start } = MODES[mode];
  const [turning, setTurning] = useState(null);
  const options = {
    mode,
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };
  const choose = (date) => onChange(format(date, pattern));

  function open() {
    const first = toDate(value && !(value < min) ? value : start(min));
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setTurning(first);
    // Opened by a call and not by rendering, so that no render can reset or reopen the dialog.
    DateTimePickerAndroid.open({
      ...options,
      value: first,
      is24Hour: true,
      onValueChange: (_event, date) => choose(date),
    });
  }

  // Android has no dialog for date and time together, so there one leads on to the other.
  useImperativeHandle(ref, () => ({ followOn: () => Platform.OS === 'android' && open() }));

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={value ? show(value) : t`Not chosen`}
        className={classes('flex-row items-center gap-2', className)}
        onPress={open}
      >
        <Text variant="strong" tone={value ? 'ink' : 'hint'} className="flex-1">
          {value ? show(value) : t`Choose`}
        </Text>
        <Icon name={icon} size={18} tone="hint" />
      </Tappable>
      {turning && (
        <Frame title={label} onClose={() => setTurning(null)}>
          <View className="items-center">
            <DateTimePicker
              {...options}
              value={turning}
              display={display}
              locale={LANGUAGES[i18n.locale].tag}
              themeVariant="dark"
              accentColor={colors.accent}
              onValueChange={(_event, date) => setTurning(date)}
            />
          </View>
          <Button
            className="mx-5 my-3"
            label={t`Done`}
            onPress={() => {
              choose(turning);
              setTurning(null);
            }}
          />
        </Frame>
      )}
    </>
  );
}
