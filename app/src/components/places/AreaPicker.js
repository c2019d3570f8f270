import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { DirectoryWait } from './DirectoryWait';
import { useDirectory } from './useDirectory';
import { SearchList, SearchRow } from '../ui/SearchList';
import { Sheet } from '../ui/Sheet';
import { EmptyState } from '../ui/States';

/** "Lazio", "Roma (RM)". */
export const areaLabel = ({ name, abbr }) => (abbr ? `${name} (${abbr})` : name);

const wordsFor = (level) =>
  ({
    region: {
      title: t`Choose a region`,
      label: t`Search for a region`,
      placeholder: t`Name of the region`,
      none: t`No such region`,
    },
    province: {
      title: t`Choose a province`,
      label: t`Search for a province`,
      placeholder: t`Name of the province`,
      none: t`No such province`,
    },
    municipality: {
      title: t`Choose a municipality`,
      label: t`Search for a municipality`,
      placeholder: t`Name of the municipality`,
      none: t`No such municipality`,
    },
  })[level];

/** A searchable sheet of one `level`: 'region', 'province' or 'municipality'. Picking closes it. */
export function AreaPicker({ level, onPick, onClose }) {
  const directory = useDirectory();
  const [text, setText] = useState('');
  const words = wordsFor(level);
  const areas = directory?.searchAreas(level, text);

  function pick(area) {
    onPick(area);
    onClose();
  }

  return (
    <Sheet tall title={words.title} onClose={onClose}>
      <SearchList
        label={words.label}
        placeholder={words.placeholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => text.trim() && areas?.length && pick(areas[0])}
      >
        {!areas && <DirectoryWait />}
        {areas?.length === 0 && (
          <EmptyState
            icon="search-outline"
            title={words.none}
            message={t`Try its Italian name, or only the first letters.`}
          />
        )}
        {areas?.map((area) => (
          <SearchRow
            key={area.code}
            icon="map-outline"
            name={areaLabel(area)}
            ranges={directory.matchedRanges(area.name, text)}
            detail={directory.findArea('region', area.region)?.name}
            onPress={() => pick(area)}
          />
        ))}
      </SearchList>
    </Sheet>
  );
}
