import { t } from '@lingui/core/macro';
import { ScrollView, View } from 'react-native';
import { IconButton } from './Button';
import { IconTile } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TextField } from './TextField';

/** A search box with a button that empties it. */
export function SearchField({ value, onChangeText, ...props }) {
  return (
    <TextField
      labelHidden
      icon="search"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label={t`Clear search`}
            tone="hint"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

/** The inside of a search sheet: the box, which gets the other props, over its scrolling rows. */
export function SearchList({ children, ...props }) {
  return (
    <>
      <View className="px-5 pb-2">
        <SearchField autoFocus {...props} />
      </View>
      <ScrollView
        className="flex-1"
        contentContainerClassName="px-5 pb-5"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        {children}
      </ScrollView>
    </>
  );
}

function markedParts(name, ranges) {
  const cuts = [0, ...ranges.flat(), name.length];
  return cuts.slice(1).map((end, index) => {
    const part = name.slice(cuts[index], end);
    return index % 2 ? (
      <Text key={index} variant="strong" tone="accent" testID="matched">
        {part}
      </Text>
    ) : (
      part
    );
  });
}

/** One result. `ranges` are the `[start, end]` parts of its name that match what was typed. */
export function SearchRow({ icon, tone, name, ranges = [], detail, trailing, ...props }) {
  return (
    <Tappable
      className="min-h-14 flex-row items-center gap-3 border-b border-hairline py-2"
      {...props}
    >
      <IconTile name={icon} size={32} tone={tone} />
      <View className="flex-1">
        <Text variant="strong" tone={tone === 'muted' ? 'hint' : 'ink'}>
          {markedParts(name, ranges)}
        </Text>
        {Boolean(detail) && <Text variant="small">{detail}</Text>}
      </View>
      {trailing}
    </Tappable>
  );
}
