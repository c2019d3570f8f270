import { t } from '@lingui/core/macro';
import { isLiveQuote } from '@private-driver/core/lifecycle';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar } from '../../../components/files/Picture';
import { StatusChip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { classes } from '../../../utils/classes';

/** Four columns on a small phone leave no room for the largest text sizes. */
const DENSE = { maxFontSizeMultiplier: 1.3 };

/** The label stands left of the cells in a wide window and over them on a phone: nothing scrolls sideways. */
export function Row({ label, wide, className, children }) {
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

export function ColumnHead({ quote: { driver, driverId, requestId, status }, name, wide }) {
  const navigation = useNavigation();
  const gone = !isLiveQuote(status);
  return (
    <View role="columnheader" className="flex-1">
      <Tappable
        accessibilityHint={t`Opens the profile`}
        className="items-center gap-1"
        disabled={!driver.available}
        onPress={() => navigation.navigate('Driver', { driverId, requestId })}
      >
        <Avatar path={driver.photoUrl} name={driver.displayName} size={wide ? 56 : 40} />
        <Text
          variant={wide ? 'strong' : 'small'}
          tone="ink"
          numberOfLines={3}
          className="max-w-full text-center"
          {...DENSE}
        >
          {name}
        </Text>
        {gone && <StatusChip status={status} />}
      </Tappable>
    </View>
  );
}

export function Cell({ cell: { text, note, fault, best }, name, variant, tone = 'ink', children }) {
  return (
    <View
      accessible
      role="cell"
      aria-label={[`${name}: ${text}`, note, best && t`best`, fault && t`a problem`]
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
