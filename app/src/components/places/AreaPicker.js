import { useState } from 'react';
import { useDirectory } from './useDirectory';
import { SearchList, SearchRow } from '../ui/SearchList';
import { Sheet } from '../ui/Sheet';
import { EmptyState, Waiting } from '../ui/States';

/** "Lazio", "Roma (RM)". */
export const areaLabel = ({ name, abbr }) => (abbr ? `${name} (${abbr})` : name);

/** A searchable sheet of one `level`: 'region', 'province' or 'municipality'. Picking closes it. */
export function AreaPicker({ level, onPick, onClose }) {
  const directory = useDirectory();
  const [text, setText] = useState('');
  const areas = directory?.searchAreas(level, text);

  function pick(area) {
    onPick(area);
    onClose();
  }

  return (
    <Sheet tall title={`Choose a ${level}`} onClose={onClose}>
      <SearchList
        label={`Search for a ${level}`}
        placeholder={`Name of the ${level}`}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => text.trim() && areas?.length && pick(areas[0])}
      >
        {!areas && <Waiting />}
        {areas?.length === 0 && (
          <EmptyState
            icon="search-outline"
            title={`No such ${level}`}
            message="Try its Italian name, or only the first letters."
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
