import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../styles/tokens';
import { classes } from '../../utils/classes';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { PressSpring } from './Motion';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  primary: { tone: 'onAccent', box: 'border-transparent bg-accent' },
  secondary: { tone: 'accent', box: 'border-accent' },
  neutral: { tone: 'ink', box: 'border-edge' },
  quiet: { tone: 'accent', box: 'border-transparent' },
  danger: { tone: 'danger', box: 'border-transparent bg-danger-tint' },
};
const DISABLED = { tone: 'hint', box: 'border-transparent bg-control' };

/** A `compact` button that is also `tight` has no side padding, for a narrow column. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  tight = false,
  busy = false,
  disabled = false,
  ...props
}) {
  const [pressed, setPressed] = useState(false);
  const { tone, box } = disabled ? DISABLED : VARIANTS[variant];

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...props}
    >
      <PressSpring pressed={pressed}>
        <View
          className={classes(
            'flex-row items-center justify-center gap-2 overflow-hidden rounded-pill border py-2',
            compact ? 'min-h-11' : 'min-h-14 px-5',
            compact && !tight && 'px-3.5',
            box,
          )}
        >
          {variant === 'primary' && !disabled && <Gradient name="accent" across />}
          {busy && <ActivityIndicator aria-label={t`Working`} color={colors[tone]} />}
          {!busy && icon && (
            <View>
              <Icon name={icon} size={compact ? 17 : 20} tone={tone} />
            </View>
          )}
          <Text
            variant={compact ? 'body' : 'strong'}
            tone={tone}
            className="relative shrink text-center"
          >
            {label}
          </Text>
        </View>
      </PressSpring>
    </Tappable>
  );
}

export function IconButton({ icon, label, tone = 'ink', filled = false, className, ...props }) {
  return (
    <Tappable
      aria-label={label}
      className={classes(
        'h-11 w-11 items-center justify-center rounded-full',
        filled && 'border border-edge bg-control',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} tone={props.disabled ? 'outline' : tone} />
    </Tappable>
  );
}
